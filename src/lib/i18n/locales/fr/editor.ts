import type { Translations } from "../en"

export const editor: Translations["editor"] = {
  formats: {
    bold: "Gras",
    italic: "Italique",
    unorderedList: "Liste à puces",
    orderedList: "Liste numérotée",
    blockQuote: "Citation",
  },
  hideKeyboard: "Masquer le clavier",
  editTitle: "Modifier le tirage",
  time: "Date et heure",
  question: "Question",
  questionPlaceholder: "Ta question ?",
  type: "Type de tirage",
  interpretationPlaceholder: "Que te disent les cartes ?",
  outcome: "Ce qui s’est passé",
  deck: {
    title: "Jeu",
    choose: "Choisir un jeu",
    none: "Aucun jeu",
    other: "Saisir le nom d’un jeu",
    nameTitle: "Quel jeu as-tu utilisé ?",
    name: "Nom du jeu",
  },
  slots: {
    choose: "Choisir une carte",
  },
  questionStarters: {
    open: [
      "Où porter mon attention ?",
      "Qu’est-ce qui m’échappe ?",
      "Qu’est-ce qui m’aiderait ?",
      "Que puis-je lâcher ?",
    ],
    closed: ["Est-ce le bon moment ?", "Dois-je me lancer ?", "Dois-je attendre ?"],
  },
  card: {
    previous: "Carte précédente",
    next: "Carte suivante",
    options: "Options de la carte",
    note: "Note sur {{name}}",
    notePlaceholder: "Que dit cette carte ici ?",
    removal: {
      title: "Retirer cette carte et sa note ?",
      body: "Pour garder la note, choisis plutôt une autre carte.",
    },
  },
  extraCards: {
    title: "Carte en plus",
    add: "Ajouter une carte en plus",
    clarifier: {
      label: "Précision sur {{name}}",
      description: "En dit plus sur la carte choisie",
    },
    jumper: {
      label: "Carte sauteuse",
      description: "Tombée pendant le mélange",
    },
    bottom: {
      label: "Dessous du paquet",
      description: "Ce qui sous-tend le tirage",
    },
    position: {
      label: "Une position de plus",
      description: "Rejoint la disposition",
    },
  },
  positions: {
    past: "Passé",
    present: "Présent",
    future: "Avenir",
    situation: "La situation",
    challenge: "Le défi",
    root: "La racine",
    recentPast: "Ce qui s’éloigne",
    goal: "Ce que je vise",
    nearFuture: "Ce qui vient",
    self: "Moi",
    environment: "Mon entourage",
    hopesAndFears: "Espoirs et craintes",
    result: "Où cela mène",
  },
  followUp: {
    add: "Y revenir",
    title: "Quand veux-tu y revenir ?",
    scheduled: "Y revenir : {{date}}",
    inOneWeek: "Dans une semaine",
    inFourWeeks: "Dans quatre semaines",
    pickDate: "Choisir un jour",
    remove: "Ne pas y revenir",
  },
  quota: {
    title: "Plus de tirage gratuit pour le moment",
    body: "Tu pourras enregistrer le prochain le {{date}}, ou tout de suite avec Premium.",
  },
  dormantNotice:
    "Cette date remonte à plus de 30 jours. Le tirage sera enregistré, puis restera en sommeil jusqu’à ce que tu aies Premium.",
}

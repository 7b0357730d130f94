import type { Translations } from "../en"

export const editor: Translations["editor"] = {
  draft: {
    restored: "Ton brouillon est de retour.",
    errors: {
      saveFailed: "L’enregistrement a échoué. Tout ce que tu as écrit est encore là, réessaie.",
      writeFailed:
        "Tes modifications ne sont pas conservées pendant que tu écris. Ce téléphone manque peut-être de place.",
      discardFailed: "Ces modifications n’ont pas pu être abandonnées. Tu les reverras peut-être.",
    },
    discard: {
      title: "Abandonner tes modifications ?",
      body: "Ce que tu as modifié ici n’est pas encore enregistré.",
    },
    conflict: {
      title: {
        reading: "Un autre tirage est en cours",
        deck: "Un autre jeu est en cours",
      },
      body: "Il contient des modifications non enregistrées. Veux-tu le terminer d’abord ?",
      resume: "Le terminer d’abord",
      discard: "Abandonner ces modifications",
    },
    missing: "Ceci n’est plus dans ton journal",
  },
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
  spreads: {
    custom: "Libre",
    title: "Mes dispositions",
    cardCount_one: "{{count}} carte",
    cardCount_other: "{{count}} cartes",
  },
  customTypeLabel: "Nom de la disposition",
  customTypePlaceholder: "Nomme-la pour la réutiliser",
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
    number: "Carte {{number}}",
    choose: "Choisir une carte",
    add: "Ajouter une carte",
  },
  extraCards: {
    title: "Carte en plus",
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
    add: "Y revenir plus tard",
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

import type { Translations } from "../en"

export const reading: Translations["reading"] = {
  types: {
    single: "Une carte",
    three: "Trois cartes",
    celtic_cross: "Croix celtique",
    yes_no: "Oui / Non",
    custom: "Disposition libre",
  },
  new: "Nouveau tirage",
  reversedInList: "{{name}} (renversée)",
  favorite: "Favori",
  tags: {
    title: "Étiquettes",
    field: "Ajouter une étiquette",
    placeholder: "travail, rêves, nouvelle lune",
    suggestions: "Dans tes tirages précédents",
    remove: "Retirer l’étiquette {{tag}}",
    search: "Chercher les tirages étiquetés {{tag}}",
    tooLong: "Une étiquette peut compter jusqu’à {{maxLength}} caractères.",
    tooMany: "Un tirage peut avoir jusqu’à {{maxCount}} étiquettes.",
  },
  querent: {
    self: "Pour moi",
    clear: "C’est pour moi",
    other: "Pour {{querent}}",
    caption: "pour {{querent}}",
    title: "Pour qui est ce tirage ?",
    body: "Les tirages pour les autres ne comptent pas dans tes propres tendances.",
    field: "Son nom",
  },
  moreCards: "{{names}} et {{remainingCount}} autres",
  interpretation: "Interprétation",
  cards: "Cartes",
  notes: "Notes",
  photos: "Photos",
  reversed: "Renversée",
  cardNumber: "Carte {{number}}",
  notFound: {
    title: "Ce tirage n’est plus là",
    body: "Il a été supprimé, ici ou sur un autre appareil.",
    action: "Ouvrir le journal",
  },
  dormant: {
    title: "Ce tirage est en sommeil",
    body: "Il date de plus de 30 jours. Il est à l’abri et se réveille avec Premium.",
    upcomingTitle: "Ce tirage se mettra en sommeil le {{date}}",
    todayTitle: "Ce tirage se mettra en sommeil aujourd’hui",
    upcomingBody:
      "Le journal gratuit montre 30 jours. Le tirage reste à l’abri et se réveille avec Premium.",
    savedTitle: "Enregistré. Il se mettra en sommeil quand tu quitteras cette page.",
  },
}

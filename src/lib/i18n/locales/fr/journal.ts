import type { Translations } from "../en"

export const journal: Translations["journal"] = {
  title: "Journal",
  search: "Questions, cartes, notes",
  deckFilter: {
    title: "Jeu",
    all: "Tous les jeux",
    notInCollection: "Hors de ta collection",
  },
  favorites: "Favoris",
  cardPage: "Signification et historique",
  filters: {
    title: "Filtres",
    type: "Type de tirage",
    shortType: "Type",
    locked: "Type de tirage, verrouillé",
    querent: "Pour qui",
    ownReadings: "Moi",
    moonPhase: "Phase de la lune",
    dates: "Dates",
    startDate: "Du",
    endDate: "Au",
    clearDates: "Effacer les dates",
    reset: "Réinitialiser",
    show_one: "Voir {{count}} tirage",
    show_other: "Voir {{count, number}} tirages",
  },
  dormant: {
    title_one: "{{count}} ancien tirage est en sommeil",
    title_other: "{{count, number}} anciens tirages sont en sommeil",
    body_one: "Il est à l’abri et se réveille avec Premium.",
    body_other: "Ils sont à l’abri et se réveillent avec Premium.",
  },
  noMatches: {
    favoriteBody: "Touche l’étoile d’un tirage pour le garder à portée de main.",
    title: "Aucun tirage ne correspond",
    body: "Essaie avec moins de mots ou un autre filtre.",
    action: "Voir tous les tirages",
  },
  empty: {
    title: "Tous tes tirages, réunis au même endroit",
    body: "Notes-en un, puis retrouve-le par un mot, une carte ou un jeu.",
    action: "Noter un tirage",
  },
}

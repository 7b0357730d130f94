import type { Translations } from "../en"

const repeated = "{{count}}e fois en 30 jours"

export const statistics: Translations["statistics"] = {
  range: "Période",
  ranges: { thirtyDays: "30 jours", threeMonths: "3 mois", year: "Année", allTime: "Tout" },
  lockedRange: "{{range}}, avec Premium",
  cardCount_one: "{{count, number}} carte",
  cardCount_other: "{{count, number}} cartes",
  frequency_one: "une fois",
  frequency_other: "{{count, number}} fois",
  twice: "deux fois",
  percent: "{{percent}} %",
  highlight: {
    recurring: "Revient sans cesse",
    alsoRecurring: "Revient aussi",
    topCard: "La plus fréquente",
    inReadings: "Tirée {{frequency}} en {{readingCount, number}} tirages.",
    aboveChance: "Tirée {{frequency}}, là où le hasard l’amènerait environ {{expected}}.",
    rareByChance: "Tirée {{frequency}}, là où le hasard l’amènerait à peine une fois.",
  },
  allTags: "Tous les tirages",
  dormantOmitted_one: "Sans compter {{count}} tirage en sommeil",
  dormantOmitted_other: "Sans compter {{count, number}} tirages en sommeil",
  mostDrawn: "Les plus tirées",
  alsoDrawn: "Revenues elles aussi",
  recentlyDrawn: "Tirées récemment",
  suits: {
    title: "Couleurs",
    caption: "Chaque repère indique la part de la couleur dans un jeu complet.",
    description: "{{suit}}, {{share}} de tes cartes de tarot, {{deckShare}} d’un jeu complet",
  },
  reversedTitle: "Renversées",
  reversedShare_one: "{{reversedCount, number}} sur {{count, number}} carte",
  reversedShare_other: "{{reversedCount, number}} sur {{count, number}} cartes",
  decks: { title: "Jeux utilisés", none: "Sans jeu", expand: "Voir les {{deckCount}} jeux" },
  timeline: {
    titles: {
      day: "Tirages par jour",
      week: "Tirages par semaine",
      month: "Tirages par mois",
      year: "Tirages par an",
    },
    week: "semaine du {{date}}",
    peak: "Période la plus active : {{description}}",
  },
  empty: {
    title: "Les tendances prennent leur temps",
    body_one: "Encore un tirage, et tu verras quelles cartes sortent le plus.",
    body_other: "Encore {{count}} tirages, et tu verras quelles cartes sortent le plus.",
  },
  sparseRange: {
    title: "Une période calme",
    body: "Cette période compte trop peu de tirages pour une tendance, mais ton journal remonte plus loin.",
    action: "Voir depuis le début",
  },
  tags: {
    firstInJournal: "Première fois",
    repeated_ordinal_one: "{{count}}re fois en 30 jours",
    repeated_ordinal_two: repeated,
    repeated_ordinal_few: repeated,
    repeated_ordinal_other: repeated,
  },
}

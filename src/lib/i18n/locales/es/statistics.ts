import type { Translations } from "../en"

const repeated = "{{count}}.ª vez en 30 días"

export const statistics: Translations["statistics"] = {
  range: "Periodo",
  ranges: { thirtyDays: "30 días", threeMonths: "3 meses", year: "Año", allTime: "Todo" },
  lockedRange: "{{range}}, con Premium",
  cardCount_one: "{{count, number}} carta",
  cardCount_other: "{{count, number}} cartas",
  frequency_one: "una vez",
  frequency_other: "{{count, number}} veces",
  twice: "dos veces",
  percent: "{{percent}} %",
  highlight: {
    recurring: "Vuelve a menudo",
    alsoRecurring: "También se repite",
    topCard: "La más frecuente",
    inReadings: "Ha salido {{frequency}} en {{readingCount, number}} lecturas.",
    aboveChance: "Ha salido {{frequency}}, cuando por azar saldría más o menos {{expected}}.",
    rareByChance: "Ha salido {{frequency}}, cuando por azar quizá no saldría ninguna.",
  },
  allTags: "Todas las lecturas",
  dormantOmitted_one: "Sin contar {{count}} lectura que descansa",
  dormantOmitted_other: "Sin contar {{count, number}} lecturas que descansan",
  mostDrawn: "Las que más salen",
  alsoDrawn: "También han vuelto",
  recentlyDrawn: "Las más recientes",
  suits: {
    title: "Palos",
    caption: "Cada marca es la parte de ese palo en una baraja completa.",
    description: "{{suit}}, {{share}} de tus cartas de tarot, {{deckShare}} de una baraja completa",
  },
  reversedTitle: "Invertidas",
  reversedShare_one: "{{reversedCount, number}} de {{count, number}} carta",
  reversedShare_other: "{{reversedCount, number}} de {{count, number}} cartas",
  decks: { title: "Barajas usadas", none: "Sin baraja", expand: "Ver las {{deckCount}} barajas" },
  timeline: {
    titles: {
      day: "Lecturas por día",
      week: "Lecturas por semana",
      month: "Lecturas por mes",
      year: "Lecturas por año",
    },
    week: "semana del {{date}}",
    peak: "Mayor actividad: {{description}}",
  },
  empty: {
    title: "Los patrones llevan su tiempo",
    body_one: "Una lectura más y verás qué cartas y palos salen más.",
    body_other: "{{count}} lecturas más y verás qué cartas y palos salen más.",
  },
  sparseRange: {
    title: "Una época tranquila",
    body: "Este periodo tiene pocas lecturas para mostrar un patrón, pero tu diario viene de más atrás.",
    action: "Ver todo el diario",
  },
  tags: {
    firstInJournal: "Primera vez",
    repeated_ordinal_one: repeated,
    repeated_ordinal_two: repeated,
    repeated_ordinal_few: repeated,
    repeated_ordinal_other: repeated,
  },
}

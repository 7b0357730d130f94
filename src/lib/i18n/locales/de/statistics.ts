import type { Translations } from "../en"

const repeated = "{{count}}. Mal in 30 Tagen"

export const statistics: Translations["statistics"] = {
  range: "Zeitraum",
  ranges: { thirtyDays: "30 Tage", threeMonths: "3 Monate", year: "Jahr", allTime: "Gesamt" },
  lockedRange: "{{range}}, mit Premium",
  cardCount_one: "{{count, number}} Karte",
  cardCount_other: "{{count, number}} Karten",
  frequency_one: "einmal",
  frequency_other: "{{count, number}}\u00a0Mal",
  twice: "zweimal",
  percent: "{{percent}} %",
  highlight: {
    recurring: "Kehrt immer wieder",
    alsoRecurring: "Kehrt ebenfalls wieder",
    topCard: "Am häufigsten",
    inReadings: "In {{readingCount, number}} Legungen {{frequency}} gezogen.",
    aboveChance: "{{frequency}} gezogen, rein zufällig käme sie etwa {{expected}}.",
    rareByChance: "{{frequency}} gezogen, rein zufällig käme sie kaum einmal.",
  },
  allTags: "Alle Legungen",
  dormantOmitted_one: "Ohne {{count}} ruhende Legung",
  dormantOmitted_other: "Ohne {{count, number}} ruhende Legungen",
  mostDrawn: "Am meisten gezogen",
  alsoDrawn: "Auch wiedergekommen",
  recentlyDrawn: "Zuletzt gezogen",
  suits: {
    title: "Farben",
    caption: "Der Strich zeigt den Anteil am ganzen Deck.",
    description: "{{suit}}, {{share}} deiner Tarotkarten, {{deckShare}} eines ganzen Decks",
  },
  reversedTitle: "Umgekehrt",
  reversedShare_one: "{{reversedCount, number}} von {{count, number}} Karte",
  reversedShare_other: "{{reversedCount, number}} von {{count, number}} Karten",
  decks: {
    title: "Verwendete Decks",
    none: "Ohne Deck",
    expand: "Alle {{deckCount}} Decks zeigen",
  },
  timeline: {
    titles: {
      day: "Legungen pro Tag",
      week: "Legungen pro Woche",
      month: "Legungen pro Monat",
      year: "Legungen pro Jahr",
    },
    week: "Woche ab {{date}}",
    peak: "Am meisten: {{description}}",
  },
  empty: {
    title: "Muster brauchen Zeit",
    body_one: "Noch eine Legung, dann siehst du, welche Karten am häufigsten kommen.",
    body_other: "Noch {{count}} Legungen, dann siehst du, welche Karten am häufigsten kommen.",
  },
  sparseRange: {
    title: "Eine ruhige Zeit",
    body: "Für ein Muster hat dieser Zeitraum zu wenige Legungen, aber dein Tagebuch reicht weiter zurück.",
    action: "Gesamten Zeitraum zeigen",
  },
  tags: {
    firstInJournal: "Zum ersten Mal",
    repeated_ordinal_one: repeated,
    repeated_ordinal_two: repeated,
    repeated_ordinal_few: repeated,
    repeated_ordinal_other: repeated,
  },
}

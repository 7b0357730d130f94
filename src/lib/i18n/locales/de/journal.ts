import type { Translations } from "../en"

export const journal: Translations["journal"] = {
  title: "Tagebuch",
  search: "Fragen, Karten, Notizen",
  deckFilter: {
    title: "Deck",
    all: "Alle Decks",
    notInCollection: "Nicht in deiner Sammlung",
  },
  favorites: "Favoriten",
  cardPage: "Bedeutung und Verlauf",
  filters: {
    title: "Filter",
    type: "Art der Legung",
    shortType: "Art",
    locked: "Art der Legung, gesperrt",
    querent: "Für wen",
    ownReadings: "Mich",
    moonPhase: "Mondphase",
    dates: "Zeitraum",
    startDate: "Ab",
    endDate: "Bis",
    clearDates: "Zeitraum entfernen",
    reset: "Zurücksetzen",
    show_one: "{{count}} Legung zeigen",
    show_other: "{{count, number}} Legungen zeigen",
  },
  dormant: {
    title_one: "{{count}} ältere Legung ruht",
    title_other: "{{count, number}} ältere Legungen ruhen",
    body_one: "Sie bleibt erhalten und erwacht mit Premium.",
    body_other: "Sie bleiben erhalten und erwachen mit Premium.",
  },
  noMatches: {
    favoriteBody: "Tippe bei einer Legung auf den Stern, um sie hier wiederzufinden.",
    title: "Keine Legung passt",
    body: "Versuch es mit weniger Wörtern oder einem anderen Filter.",
    action: "Alle Legungen zeigen",
  },
  empty: {
    title: "Hier sammeln sich deine Legungen",
    body: "Schreib eine auf und finde sie über Wörter, Karten oder Decks.",
    action: "Legung festhalten",
  },
}

export const journal = {
  title: "Journal",
  search: "Search questions, cards and notes",
  deckFilter: {
    title: "Deck",
    all: "All decks",
    notInCollection: "Not in your collection",
  },
  typeFilter: {
    title: "Reading type",
    all: "All types",
    locked: "Reading type, locked",
  },
  dormant: {
    title_one: "{{count}} older reading is resting",
    title_other: "{{count, number}} older readings are resting",
    body_one: "It is safe, and wakes with Premium.",
    body_other: "They are safe, and wake with Premium.",
  },
  noMatches: {
    title: "No readings match",
    body: "Try fewer words, or a different filter.",
    action: "Show all readings",
  },
  empty: {
    title: "Your readings gather here",
    body: "Write one down, and find it again by any word, card or deck.",
    action: "Record a reading",
  },
}

export const tabs = {
  home: "Home",
  journal: "Journal",
  calendar: "Calendar",
  statistics: "Patterns",
  decks: "Decks",
}

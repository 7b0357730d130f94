export const tabs = {
  Home: "Home",
  Journal: "Journal",
  Calendar: "Calendar",
  Statistics: "Patterns",
  Decks: "Decks",
}

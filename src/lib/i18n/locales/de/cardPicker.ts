import type { Translations } from "../en"

export const cardPicker: Translations["cardPicker"] = {
  progress: "Karte {{number}} von {{total}}",
  search: "Name der Karte",
  categories: {
    recent: "Zuletzt",
    major: "Große Arkana",
    lenormand: "Alle Karten",
  },
  tarotHint: "Mehrere auf einmal? „3 Kelche, Turm rx, XVII“",
  commaHint: "Mehrere auf einmal? Trenne sie mit Kommas.",
  emptyDeck: {
    title: "Gib den Namen der Karte ein",
    body: "Duskleaf merkt sich die Karten dieses Decks und schlägt sie dir beim nächsten Mal vor.",
  },
  drawnTwice: "zweimal gezogen",
  drawCount_one: "einmal gezogen",
  drawCount_other: "{{count}}-mal gezogen",
  alreadyPlaced: "Schon in dieser Legung",
  addAsWritten: "„{{name}}“ so übernehmen",
  keepAsWritten: "So übernehmen",
  asWritten: "Wie geschrieben",
  ambiguous: "Welche Karte meinst du?",
  addCards_one: "Diese Karte hinzufügen",
  addCards_other: "{{count}} Karten hinzufügen",
  otherDeck: "Aus einem anderen Deck",
  position: "Position",
  positionPlaceholder: "Zum Beispiel „Rat“",
  replace: "Andere Karte wählen",
  moveEarlier: "Nach vorn schieben",
  moveLater: "Nach hinten schieben",
  remove: "Karte entfernen",
}

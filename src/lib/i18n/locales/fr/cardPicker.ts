import type { Translations } from "../en"

export const cardPicker: Translations["cardPicker"] = {
  progress: "Carte {{number}} sur {{total}}",
  search: "Nom de la carte",
  categories: {
    recent: "Récentes",
    major: "Majeurs",
    lenormand: "Toutes les cartes",
  },
  tarotHint: "Plusieurs à la fois ? « 3 coupes, soleil rx, XVII »",
  commaHint: "Plusieurs à la fois ? Sépare-les par des virgules.",
  emptyDeck: {
    title: "Saisis le nom de la carte",
    body: "Duskleaf retient les cartes de ce jeu et te les propose la prochaine fois.",
  },
  drawnTwice: "tirée deux fois",
  drawCount_one: "tirée une fois",
  drawCount_other: "tirée {{count}} fois",
  alreadyPlaced: "Déjà dans ce tirage",
  addAsWritten: "Ajouter « {{name}} » tel quel",
  keepAsWritten: "Garder tel quel",
  asWritten: "Tel quel",
  ambiguous: "De quelle carte s’agit-il ?",
  addCards_one: "Ajouter cette carte",
  addCards_other: "Ajouter {{count}} cartes",
  otherDeck: "Prendre dans un autre jeu",
  position: "Position",
  positionPlaceholder: "Par exemple « Conseil »",
  replace: "Choisir une autre carte",
  moveEarlier: "Déplacer avant",
  moveLater: "Déplacer après",
  remove: "Retirer la carte",
}

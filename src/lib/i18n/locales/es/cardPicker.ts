import type { Translations } from "../en"

export const cardPicker: Translations["cardPicker"] = {
  progress: "Carta {{number}} de {{total}}",
  search: "Nombre de la carta",
  categories: {
    recent: "Recientes",
    major: "Mayores",
    lenormand: "Todas las cartas",
  },
  tarotHint: "¿Varias a la vez? Prueba «3 copas, torre rx, XVII».",
  commaHint: "¿Varias a la vez? Sepáralas con comas.",
  emptyDeck: {
    title: "Escribe el nombre de la carta",
    body: "Duskleaf recuerda las cartas de esta baraja y te las sugiere la próxima vez.",
  },
  drawnTwice: "salió dos veces",
  drawCount_one: "salió una vez",
  drawCount_other: "salió {{count}} veces",
  alreadyPlaced: "Ya está en esta lectura",
  addAsWritten: "Añadir «{{name}}» tal cual",
  keepAsWritten: "Dejar tal cual",
  asWritten: "Tal cual",
  ambiguous: "¿A qué carta te refieres?",
  addCards_one: "Añadir esta carta",
  addCards_other: "Añadir {{count}} cartas",
  otherDeck: "Sacar de otra baraja",
  position: "Posición",
  positionPlaceholder: "Por ejemplo, «Consejo»",
  replace: "Elegir otra carta",
  moveEarlier: "Mover antes",
  moveLater: "Mover después",
  remove: "Quitar la carta",
}

import type { Translations } from "../en"

export const reading: Translations["reading"] = {
  types: {
    single: "Eine Karte",
    three: "Drei Karten",
    celtic_cross: "Keltisches Kreuz",
    yes_no: "Ja / Nein",
    custom: "Eigenes Legemuster",
  },
  new: "Neue Legung",
  moreCards: "{{names}} und {{remainingCount}} weitere",
  interpretation: "Deutung",
  cards: "Karten",
  notes: "Notizen",
  photos: "Fotos",
  reversed: "Umgekehrt",
  cardNumber: "Karte {{number}}",
  deletion: {
    title: "Diese Legung löschen?",
    body: "Karten, Texte und Fotos werden mitgelöscht. Das lässt sich nicht rückgängig machen.",
    confirm: "Legung löschen",
    success: "Legung gelöscht",
  },
  notFound: {
    title: "Diese Legung ist nicht mehr da",
    body: "Sie wurde gelöscht, hier oder auf einem anderen Gerät.",
    action: "Tagebuch öffnen",
  },
  dormant: {
    title: "Diese Legung ruht",
    body: "Sie ist älter als 30 Tage. Sie bleibt erhalten und erwacht mit Premium.",
    savedTitle: "Gespeichert. Sie ruht, sobald du diese Seite verlässt.",
  },
}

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
  reversedInList: "{{name}} (umgekehrt)",
  favorite: "Favorit",
  tags: {
    title: "Stichwörter",
    field: "Stichwort hinzufügen",
    placeholder: "Arbeit, Träume, Neumond",
    suggestions: "Aus früheren Legungen",
    remove: "Stichwort {{tag}} entfernen",
    search: "Legungen mit dem Stichwort {{tag}} finden",
    tooLong: "Ein Stichwort kann bis zu {{maxLength}} Zeichen haben.",
    tooMany: "Eine Legung kann bis zu {{maxCount}} Stichwörter haben.",
  },
  querent: {
    self: "Für mich",
    clear: "Sie ist für mich",
    other: "Für {{querent}}",
    caption: "für {{querent}}",
    title: "Für wen ist diese Legung?",
    body: "Legungen für andere zählen nicht zu deinen eigenen Mustern.",
    field: "Name",
  },
  moreCards: "{{names}} und {{remainingCount}} weitere",
  interpretation: "Deutung",
  cards: "Karten",
  notes: "Notizen",
  photos: "Fotos",
  reversed: "Umgekehrt",
  cardNumber: "Karte {{number}}",
  notFound: {
    title: "Diese Legung ist nicht mehr da",
    body: "Sie wurde gelöscht, hier oder auf einem anderen Gerät.",
    action: "Tagebuch öffnen",
  },
  dormant: {
    title: "Diese Legung ruht",
    body: "Sie ist älter als 30 Tage. Sie bleibt erhalten und erwacht mit Premium.",
    upcomingTitle: "Diese Legung ruht ab {{date}}",
    todayTitle: "Diese Legung geht heute zur Ruhe",
    upcomingBody:
      "Das kostenlose Tagebuch zeigt 30 Tage. Sie bleibt erhalten und erwacht mit Premium.",
    savedTitle: "Gespeichert. Sie ruht, sobald du diese Seite verlässt.",
  },
}

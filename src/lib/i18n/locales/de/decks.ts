import type { Translations } from "../en"

export const decks: Translations["decks"] = {
  title: "Decks",
  add: "Deck hinzufügen",
  statuses: {
    owned: "Meine Decks",
    wished: "Wunschliste",
  },
  kinds: {
    tarot: "Tarot",
    oracle: "Orakel",
  },
  empty: {
    owned: {
      title: "Ein Regal für deine Decks",
      body: "Füge die Decks hinzu, aus denen du ziehst. So sind sie bei jeder Legung gleich zur Hand.",
      action: "Erstes Deck hinzufügen",
    },
    wished: {
      title: "Hat es dir ein Deck angetan?",
      body: "Merk es dir hier, bis es den Weg zu dir findet.",
      action: "Auf die Wunschliste setzen",
    },
  },
  editor: {
    newTitle: "Neues Deck",
    editTitle: "Deck bearbeiten",
    name: "Name des Decks",
    status: "Sammlung",
    kind: "Art",
    cardSystem: "Kartennamen",
    majorsOnly: "Nur Große Arkana",
    majorsOnlyHint: "Du ziehst aus 22 statt aus 78 Karten.",
    cardCount: "Anzahl der Karten",
    optional: "Optional",
    cardCountHint:
      "Damit lässt sich unter „Muster“ erkennen, ob eine Karte öfter kommt als durch Zufall.",
    photos: "Fotos",
    coverHint: "Das erste Foto ist das Titelbild.",
    themes: "Themen",
    themePlaceholder: "Etwa Natur oder Träume",
    addTheme: "Thema hinzufügen",
    removeTheme: "{{theme}} entfernen",
    themeLimits: "Bis zu {{maxCount}} Themen mit je bis zu {{maxLength}} Zeichen.",
    notes: "Notizen",
    notesPlaceholder: "Woher es stammt, wie es zu dir spricht …",
    markAcquired: "Als erworben markieren",
    saved: "Deck gespeichert",
  },
  meaning: {
    own: "Meine Bedeutung",
    upright: "Bedeutung",
    reversed: "Umgekehrte Bedeutung",
  },
}

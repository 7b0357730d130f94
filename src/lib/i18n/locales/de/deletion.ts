import type { Translations } from "../en"

export const deletion: Translations["deletion"] = {
  confirmation: {
    titles: {
      reading: "Diese Legung löschen?",
      deck: "Dieses Deck löschen?",
      deckCard: "Diese Karte löschen?",
      spread: "Dieses Legemuster löschen?",
      copy: "Diese Kopie löschen?",
    },
    effects: {
      reading: "Karten, Texte und Fotos werden mitgelöscht.",
      deck: "Deine Legungen bleiben und behalten den Namen des Decks und die gezogenen Karten.",
      deckCard: "Deine Legungen behalten die Karte. Deine Bedeutung und dein Foto werden gelöscht.",
      spread: "Deine Legungen behalten ihre Anordnung.",
      copy: "Die andere Fassung bleibt in deinem Tagebuch.",
    },
    body: "{{effect}} In den Einstellungen unter „Zuletzt gelöscht“ kannst du das 30 Tage lang rückgängig machen.",
    actions: {
      reading: "Legung löschen",
      deck: "Deck löschen",
      deckCard: "Karte löschen",
      spread: "Legemuster löschen",
      copy: "Kopie löschen",
    },
  },
  deleted: {
    reading: "Legung gelöscht",
    deck: "Deck gelöscht",
    deckCard: "Karte gelöscht",
    spread: "Legemuster gelöscht",
  },
  undo: "Rückgängig",
  restore: "Wiederherstellen",
  restored: "Wieder in deinem Tagebuch",
  restoredDormant: "Wiederhergestellt. Sie ruht, bis du Premium hast.",
  list: {
    title: "Zuletzt gelöscht",
    introduction: "Was du löschst, wartet hier 30 Tage lang, falls du es dir anders überlegst.",
    emptyTitle: "Zuletzt nichts gelöscht",
    remainingDays_one: "Noch {{count}} Tag",
    remainingDays_other: "Noch {{count}} Tage",
    dormantReading: "Ruhende Legung",
    types: {
      deck: "Deck",
      deckCard: "Karte",
      spread: "Legemuster",
    },
  },
  erasure: {
    action: "Jetzt löschen",
    title: "Endgültig löschen?",
    body: "Texte und Fotos werden von diesem Handy gelöscht. Das lässt sich nicht rückgängig machen.",
    accountBody:
      "Texte und Fotos werden von diesem Handy gelöscht, und beim nächsten Abgleich auch aus deinem Konto und von deinen anderen Geräten. Das lässt sich nicht rückgängig machen.",
    confirm: "Endgültig löschen",
    success: "Endgültig gelöscht",
  },
}

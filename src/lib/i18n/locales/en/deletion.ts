export const deletion = {
  confirmation: {
    titles: {
      reading: "Delete this reading?",
      deck: "Delete this deck?",
      deckCard: "Delete this card?",
      spread: "Delete this spread?",
      copy: "Delete this copy?",
    },
    effects: {
      reading: "Its cards, words and photos go with it.",
      deck: "Your readings stay, and keep the deck’s name and the cards you drew.",
      deckCard: "Your readings keep the card. Your meaning and photo go with it.",
      spread: "Your readings keep their layout.",
      copy: "The other version stays in your journal.",
    },
    body: "{{effect}} You can undo this for 30 days, under Recently deleted in Settings.",
    actions: {
      reading: "Delete reading",
      deck: "Delete deck",
      deckCard: "Delete card",
      spread: "Delete spread",
      copy: "Delete copy",
    },
  },
  deleted: {
    reading: "Reading deleted",
    deck: "Deck deleted",
    deckCard: "Card deleted",
    spread: "Spread deleted",
  },
  undo: "Undo",
  restore: "Restore",
  restored: "Back in your journal",
  restoredDormant: "Restored. It rests until you have Premium.",
  list: {
    title: "Recently deleted",
    introduction: "What you delete waits here for 30 days, in case you change your mind.",
    emptyTitle: "Nothing deleted lately",
    remainingDays_one: "{{count}} day left",
    remainingDays_other: "{{count}} days left",
    dormantReading: "Resting reading",
    types: {
      deck: "Deck",
      deckCard: "Card",
      spread: "Spread",
    },
  },
  erasure: {
    action: "Delete now",
    title: "Delete this for good?",
    body: "Its words and photos will be erased from this phone. This can’t be undone.",
    accountBody:
      "Its words and photos will be erased from this phone, and from your account and your other devices when they sync. This can’t be undone.",
    confirm: "Delete for good",
    success: "Deleted for good",
  },
}

export const reading = {
  types: {
    single: "Single card",
    three: "Three cards",
    celtic_cross: "Celtic cross",
    yes_no: "Yes / No",
    custom: "Custom spread",
  },
  new: "New reading",
  moreCards: "{{names}} and {{remainingCount}} more",
  interpretation: "Interpretation",
  cards: "Cards",
  notes: "Notes",
  photos: "Photos",
  reversed: "Reversed",
  cardNumber: "Card {{number}}",
  deletion: {
    title: "Delete this reading?",
    body: "Its cards, words and photos go with it. This can’t be undone.",
    confirm: "Delete reading",
    success: "Reading deleted",
  },
  notFound: {
    title: "This reading is no longer here",
    body: "It has been deleted, here or on another device.",
    action: "Open the journal",
  },
  dormant: {
    title: "This reading is resting",
    body: "It is more than 30 days old. It is safe, and wakes with Premium.",
    savedTitle: "Saved. It will rest once you leave this page.",
  },
}

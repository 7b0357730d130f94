export const drafts = {
  restored: "Your unfinished entry is back.",
  errors: {
    saveFailed: "That couldn’t be saved. Everything you wrote is still here, so please try again.",
    writeFailed: "Your changes aren’t being kept as you type. This phone may be out of space.",
    discardFailed: "Those changes couldn’t be discarded, so you may see them again.",
  },
  discard: {
    title: "Discard your changes?",
    body: "What you’ve changed here hasn’t been saved yet.",
  },
  missing: "This is no longer in your journal",
  close: {
    title: "Finish this later?",
    body: "Your changes aren’t saved yet. Keep them, and they’ll wait for you on Home.",
    keep: "Keep for later",
    kept: "Kept for later",
  },
  labels: {
    reading: "Unfinished reading",
    deck: "Unfinished deck",
    deckCard: "Unfinished card",
    cardList: "Unfinished card list",
    spread: "Unfinished spread",
    profile: "Unfinished profile",
    edit: "Unsaved changes",
  },
  resume: "Pick up where you left off",
}

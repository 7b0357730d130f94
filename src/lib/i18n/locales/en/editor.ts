export const editor = {
  draft: {
    restored: "Your unfinished entry is back.",
    errors: {
      saveFailed:
        "That couldn’t be saved. Everything you wrote is still here, so please try again.",
      writeFailed: "Your changes aren’t being kept as you type. This phone may be out of space.",
    },
    discard: {
      title: "Discard your changes?",
      body: "What you’ve changed here hasn’t been saved yet.",
    },
    conflict: {
      title: {
        reading: "Another reading is unfinished",
        deck: "Another deck is unfinished",
      },
      body: "It has changes that you haven’t saved. Would you like to finish it first?",
      resume: "Finish it first",
      discard: "Discard those changes",
    },
    missing: "This is no longer in your journal",
  },
  formats: {
    bold: "Bold",
    italic: "Italic",
    unorderedList: "Bulleted list",
    orderedList: "Numbered list",
    blockQuote: "Quote",
  },
}

export const settings = {
  title: "Settings",
  edit: "Edit",
  editProfile: "Edit profile",
  sections: {
    account: "Account",
    practice: "Practice",
    journal: "Your journal",
  },
  appearance: "Appearance",
  appearances: {
    system: "System",
    light: "Light",
    dark: "Dark",
  },
  language: "Language",
  systemLanguage: "System",
  dataTransfer: "Export and import",
  version: "Duskleaf {{version}}",
  legal: { terms: "Terms of use", privacy: "Privacy policy" },
  saveFailed: "That change wasn’t saved. Please try again.",
  erase: {
    label: "Erase my journal",
    title: "Erase your journal?",
    body: "Every reading, deck, photo and draft on this phone will be erased, resting readings too. This can’t be undone.",
    accountNotice:
      "What is already backed up stays in its account. Changes that aren’t backed up yet will be lost.",
    exportFirst: "Export a copy first",
    confirm: "Erase everything",
    done: "Your journal has been erased.",
    failed: "Your journal couldn’t be fully erased. Please try again.",
  },
}

export const appLock = {
  title: "Your journal is locked",
  body: "Open it the same way you unlock your phone.",
  unlock: "Unlock journal",
  unlockPrompt: "Unlock your journal",
  promptFailed: "Your phone couldn’t check that it’s you. Please try again.",
  label: "Lock the app",
  description: "When you open it, and after a minute away",
  needsPasscode: "Set a screen lock on your phone first.",
  confirmPrompt: "Confirm that it’s you",
  changeFailed: "The lock couldn’t be changed. Please try again.",
}

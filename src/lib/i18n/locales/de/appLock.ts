import type { Translations } from "../en"

export const appLock: Translations["appLock"] = {
  title: "Dein Tagebuch ist gesperrt",
  body: "Öffne es so, wie du dein Handy entsperrst.",
  unlock: "Tagebuch entsperren",
  unlockPrompt: "Entsperre dein Tagebuch",
  promptFailed: "Dein Handy konnte nicht prüfen, ob du es bist. Bitte versuch es noch einmal.",
  label: "App sperren",
  description: "Beim Öffnen und nach einer Minute Abwesenheit",
  needsPasscode: "Richte zuerst auf deinem Handy eine Bildschirmsperre ein.",
  confirmPrompt: "Bestätige, dass du es bist",
  changeFailed: "Die Sperre ließ sich nicht ändern. Bitte versuch es noch einmal.",
}

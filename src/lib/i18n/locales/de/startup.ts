import type { Translations } from "../en"

export const startup: Translations["startup"] = {
  openFailed: {
    title: "Dein Tagebuch ließ sich nicht öffnen",
    body: "Nichts wurde gelöscht. Prüfe, ob auf deinem Handy noch Platz ist, und versuch es noch einmal.",
  },
  crashed: {
    title: "Etwas ist schiefgegangen",
    body: "Alles, was du gespeichert hast, ist noch da.",
  },
}

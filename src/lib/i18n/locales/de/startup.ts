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
  errorLog: {
    title: "Wenn etwas schiefgeht",
    share: "Fehlerprotokoll teilen",
    description:
      "Nur technische Angaben, nie etwas aus deinem Tagebuch. Das Protokoll bleibt auf diesem Handy, solange du es nicht teilst.",
    empty: "Bisher ist nichts schiefgegangen, das Protokoll ist leer.",
    shareFailed: "Das Protokoll ließ sich nicht teilen. Bitte versuch es noch einmal.",
  },
}

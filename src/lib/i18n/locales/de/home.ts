import type { Translations } from "../en"

export const home: Translations["home"] = {
  greetings: {
    welcome: "Willkommen, {{penName}}",
    morning: "Guten Morgen, {{penName}}",
    afternoon: "Guten Tag, {{penName}}",
    evening: "Guten Abend, {{penName}}",
    night: "Guten Abend, {{penName}}",
  },
  settings: "Einstellungen",
  messageHeading: "Heute · {{archetype}}",
  latestReadings: "Letzte Legungen",
  empty: {
    title: "Deine erste Seite wartet",
    dormantTitle: "Eine neue Seite wartet",
    body: "Zieh eine Karte aus einem Deck, das du magst, und schreib auf, was du siehst.",
  },
}

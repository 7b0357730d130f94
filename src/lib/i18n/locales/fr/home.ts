import type { Translations } from "../en"

export const home: Translations["home"] = {
  greetings: {
    welcome: "Bienvenue, {{penName}}",
    morning: "Bonjour, {{penName}}",
    afternoon: "Bonjour, {{penName}}",
    evening: "Bonsoir, {{penName}}",
    night: "Bonsoir, {{penName}}",
  },
  settings: "Réglages",
  messageHeading: "Aujourd’hui · {{archetype}}",
  latestReadings: "Derniers tirages",
  empty: {
    title: "Ta première page t’attend",
    dormantTitle: "Une nouvelle page t’attend",
    body: "Tire une carte d’un jeu que tu aimes et note ce que tu vois.",
  },
}

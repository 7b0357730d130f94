import type { Translations } from "../en"

export const cards: Translations["cards"] = {
  suits: {
    major: "Große Arkana",
    wands: "Stäbe",
    cups: "Kelche",
    swords: "Schwerter",
    pentacles: "Münzen",
    lenormand: "Lenormand",
  },
  systems: {
    rider_waite: "Rider-Waite",
    thoth: "Thoth",
    marseille: "Marseille",
    lenormand: "Lenormand",
    custom: "Eigene Karten",
  },
}

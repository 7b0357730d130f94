import type { Translations } from "../en"

export const cards: Translations["cards"] = {
  suits: {
    major: "Arcanes majeurs",
    wands: "Bâtons",
    cups: "Coupes",
    swords: "Épées",
    pentacles: "Deniers",
    lenormand: "Lenormand",
  },
  systems: {
    rider_waite: "Rider-Waite",
    thoth: "Thoth",
    marseille: "Marseille",
    lenormand: "Lenormand",
    custom: "Ses propres cartes",
  },
}

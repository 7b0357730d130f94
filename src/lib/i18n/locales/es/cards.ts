import type { Translations } from "../en"

export const cards: Translations["cards"] = {
  suits: {
    major: "Arcanos mayores",
    wands: "Bastos",
    cups: "Copas",
    swords: "Espadas",
    pentacles: "Oros",
    lenormand: "Lenormand",
  },
  systems: {
    rider_waite: "Rider-Waite",
    thoth: "Thoth",
    marseille: "Marsella",
    lenormand: "Lenormand",
    custom: "Cartas propias",
  },
}

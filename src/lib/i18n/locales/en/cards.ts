export const cards = {
  suits: {
    major: "Major arcana",
    wands: "Wands",
    cups: "Cups",
    swords: "Swords",
    pentacles: "Pentacles",
    lenormand: "Lenormand",
  },
  systems: {
    rider_waite: "Rider-Waite",
    thoth: "Thoth",
    marseille: "Marseille",
    lenormand: "Lenormand",
    custom: "Its own cards",
  },
}

import type { CardKey } from "@/lib/cards/catalog/cardKeys"

/** `drawing` is SVG path data on a 24 x 24 grid. A card that has one gets a photo. */
type SampleOracleCard = { name: string; meaning?: string; drawing?: string }

/** The cards of the Kitchen Drawer Oracle that have an entry. */
export const SAMPLE_ORACLE_CARDS: SampleOracleCard[] = [
  {
    name: "Candle Stub",
    meaning:
      "What is left is enough. It comes when I am tired and think that I have nothing to give anyone.",
    drawing:
      "M8 11h8v9H8zM4 20h16l-2 2H6zM12 11V9M12 9c-3-1-2-4 0-7c2 3 3 6 0 7zM10.5 11v3.5M13.5 11v2",
  },
  {
    name: "Spare Key",
    meaning: "Somebody else can be trusted with it. Ask.",
    drawing:
      "M10.5 10.7V22h3v-2H17v-2h-3.5v-1.5H16v-2h-2.5v-3.8a4.5 4.5 0 1 0-3 0zM12 4.5a1.2 1.2 0 1 0 .01 0z",
  },
  {
    name: "Thimble",
    meaning: "A small protection, worn only where the pressure is.",
    drawing:
      "M6.5 18 8 7a4 4 0 0 1 8 0l1.5 11zM5.5 18h13v3h-13zM10.5 8h.01M13.5 8h.01M12 11h.01M9.5 11h.01M14.5 11h.01M10.5 14h.01M13.5 14h.01",
  },
  {
    name: "Odd Button",
    drawing: "M12 4a9 9 0 1 0 .01 0zM12 6.5a6.5 6.5 0 1 0 .01 0zM10 11l4 4M14 11l-4 4",
  },
  {
    name: "Seed Packet",
    drawing:
      "M5 3h14v19H5zM5 6h14M12 19v-5M12 15c-3 0-4-2-4-4c3 0 4 2 4 4zM12 14c0-3 1-5 4-5c0 3-1 5-4 5z",
  },
  {
    name: "Dead Battery",
    drawing: "M10 2h4v2h-4zM7 4h10v18H7zM7 9h10M12 5.5v2M11 6.5h2M10.5 19h3",
  },
  {
    name: "Ball of String",
    drawing: "M11 5a8 8 0 1 0 .01 0zM5 8l12 10M8 5.7 18.7 15M3.3 11.5 14 20.3M11 21h11",
  },
  ...[
    "Bottle Opener",
    "Clothes Peg",
    "Foreign Coin",
    "Fuse",
    "Pencil End",
    "Sea Glass",
    "Torch",
  ].map(name => ({ name })),
]

export const SAMPLE_CATALOG_MEANINGS: { cardKey: CardKey; meaning: string }[] = [
  {
    cardKey: "the_moon",
    meaning: "Three in the morning. The worry is real, but the size of it is a trick of the light.",
  },
]

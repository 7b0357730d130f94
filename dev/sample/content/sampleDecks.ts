import { applyDeckDefaults, type DeckContent } from "@/lib/records/schemas/deck"

type SampleDeck = { id: string; daysAgo: number; content: DeckContent }
export type SampleDeckKey = keyof typeof SAMPLE_DECKS

export const SAMPLE_DECKS = {
  saltmarsh: {
    id: "9bacec1c-ed23-41fb-9974-7530d3688f0b",
    daysAgo: 425,
    content: applyDeckDefaults({
      name: "Saltmarsh Tarot",
      author: "Ines Harrow",
      kind: "tarot",
      status: "owned",
      cardSystem: "rider_waite",
      cardCount: null,
      themes: ["everyday", "coast", "linocut"],
      notes:
        "From Noor, the month after Dad died. The Six of Pentacles has a tooth mark (Pilchard), so I shuffle with my eyes shut.",
      photos: [],
    }),
  },
  kitchenDrawer: {
    id: "93a01eba-8867-4b58-8ab1-7d1145fded17",
    daysAgo: 310,
    content: applyDeckDefaults({
      name: "Kitchen Drawer Oracle",
      author: "Marsh Lane Press",
      kind: "oracle",
      status: "owned",
      cardSystem: "custom",
      cardCount: 44,
      themes: ["gentle", "home"],
      notes:
        "Forty-four things that everybody has in that one drawer, in gouache. I lost the booklet in the first week and read better without it.",
      photos: [],
    }),
  },
  nightFerry: {
    id: "75f8118f-b115-4bfd-80b2-382aac2a7670",
    daysAgo: 215,
    content: applyDeckDefaults({
      name: "Night Ferry Lenormand",
      kind: "oracle",
      status: "owned",
      cardSystem: "lenormand",
      cardCount: null,
      themes: ["practical", "pocket"],
      notes:
        "Lives in its tin in the glovebox. Read in pairs: noun first, then adjective. Do not ask it about feelings.",
      photos: [],
    }),
  },
  colporteurs: {
    id: "8cb8f9a8-1781-4f91-983e-cec668ece562",
    daysAgo: 155,
    content: applyDeckDefaults({
      name: "Tarot des Colporteurs",
      kind: "tarot",
      status: "owned",
      cardSystem: "marseille",
      cardCount: null,
      themes: ["woodcut", "study"],
      notes:
        "Four euros at the flea market in Dieppe, all 78 present. Smells of somebody else’s wardrobe. Still learning the pips.",
      photos: [],
    }),
  },
  glasshouse: {
    id: "6309d1c9-1a83-434f-9510-f8fd5d9c412e",
    daysAgo: 2,
    content: applyDeckDefaults({
      name: "The Glasshouse Thoth",
      author: "Tobias Fenn",
      priceText: "£48",
      url: "https://example.com/glasshouse-thoth",
      suitNames: { wands: "Canes", cups: "Cans", swords: "Shears", pentacles: "Pots" },
      kind: "tarot",
      status: "wished",
      cardSystem: "thoth",
      cardCount: null,
      themes: ["botanical", "gilded"],
      notes:
        "My reward for sending the course application, whatever they answer. Second printing has the better card stock.",
      photos: [],
    }),
  },
} satisfies Record<string, SampleDeck>

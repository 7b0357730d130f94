import { applyDeckDefaults, type DeckContent } from "@/lib/records/schemas/deck"

import { generateParagraph } from "./generateText"
import type { SeededRandom } from "./seededRandom"
import { QUALITIES, TOWN_NAMES } from "./vocabulary"

type DeckVariant = Pick<DeckContent, "kind" | "cardSystem" | "cardCount"> & { nameSuffix: string }

/** In descending order of frequency. */
const DECK_VARIANTS: DeckVariant[] = [
  { nameSuffix: "Tarot", kind: "tarot", cardSystem: "rider_waite", cardCount: null },
  { nameSuffix: "Oracle", kind: "oracle", cardSystem: "custom", cardCount: 44 },
  { nameSuffix: "Lenormand", kind: "oracle", cardSystem: "lenormand", cardCount: null },
  { nameSuffix: "Marseille", kind: "tarot", cardSystem: "marseille", cardCount: null },
  { nameSuffix: "Thoth", kind: "tarot", cardSystem: "thoth", cardCount: null },
]

/** The names are distinct, and the first five decks cover the five card systems. */
export function generateDeckContents(deckCount: number, random: SeededRandom): DeckContent[] {
  return random.pickDistinct(TOWN_NAMES, deckCount).map((townName, index) => {
    const { nameSuffix, ...variant } = DECK_VARIANTS[index] ?? random.pickZipf(DECK_VARIANTS)
    return applyDeckDefaults({
      ...variant,
      name: `${townName} ${nameSuffix}`,
      status: "owned",
      themes: random.pickDistinct(QUALITIES, random.getInteger(1, 3)),
      notes: generateParagraph(random),
      photos: [],
    })
  })
}

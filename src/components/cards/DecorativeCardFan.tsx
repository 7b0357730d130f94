import type { FaceCard } from "@/lib/cards/art/cardDesign"

import { CardFan } from "./CardFan"

const DEFAULT_CARDS: FaceCard[] = [
  { name: "", cardKey: "lenormand_sun" },
  { name: "", cardKey: "the_moon" },
  { name: "", cardKey: "lenormand_lily" },
]

type DecorativeCardFanProps = { cardWidth: number }

export function DecorativeCardFan({ cardWidth }: DecorativeCardFanProps) {
  return <CardFan cards={DEFAULT_CARDS} cardWidth={cardWidth} variant="wide" />
}

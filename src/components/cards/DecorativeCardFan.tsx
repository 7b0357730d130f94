import type { FaceCard } from "@/lib/cards/art/cardDesign"

import { CardFan } from "./CardFan"

const DEFAULT_CARDS: FaceCard[] = [
  { name: "", cardKey: "lenormand_sun" },
  { name: "", cardKey: "the_moon" },
  { name: "", cardKey: "lenormand_lily" },
]

type DecorativeCardFanProps = {
  cardWidth: number
  /** A name, such as a deck's, from which the faces are derived. */
  seed?: string
}

export function DecorativeCardFan({ cardWidth, seed }: DecorativeCardFanProps) {
  if (seed === undefined)
    return <CardFan cards={DEFAULT_CARDS} cardWidth={cardWidth} variant="wide" />

  const card = { name: seed, cardKey: null }
  return <CardFan cards={[card, card, card]} cardWidth={cardWidth} />
}

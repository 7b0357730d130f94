import { View } from "react-native"

import type { FaceCard } from "@/lib/cards/art/cardDesign"
import { getCardHeight, getFaceDetail } from "@/lib/cards/art/drawing/geometry"

import { CoveredFace } from "./ArtFace"
import { CardFace } from "./CardFace"
import { EmptyCardSlot } from "./EmptyCardSlot"

/** By card count: each card's side of the centre, from -1 (left) to 1 (right). */
const CARD_POSITIONS = [[], [0], [-0.6, 0.6], [-1, 0, 1]]
const MAX_CARD_COUNT = 3

/** `offset` and `width` are multiples of the card's width; `angle` is in degrees. */
const VARIANTS = {
  narrow: { offset: 0.34, angle: 9, width: 1.94 },
  wide: { offset: 0.64, angle: 13, width: 2.64 },
}

type CardFanProps = {
  cards: readonly FaceCard[]
  cardWidth: number
  variant?: keyof typeof VARIANTS
}

const DECORATIVE_CARDS: FaceCard[] = [
  { name: "", cardKey: "lenormand_sun" },
  { name: "", cardKey: "the_moon" },
  { name: "", cardKey: "lenormand_lily" },
]

type DecorativeCardFanProps = { cardWidth: number }

/** The first three cards. Its size does not depend on their count, so that list rows align. */
export function CardFan({ cards, cardWidth, variant = "narrow" }: CardFanProps) {
  const { offset, angle, width } = VARIANTS[variant]
  const visibleCards = cards.slice(0, MAX_CARD_COUNT)
  const frontIndex = Math.min(1, visibleCards.length - 1)
  const areMotifsCovered = variant === "narrow" && getFaceDetail(cardWidth) === "reduced"

  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{ width: cardWidth * width, height: getCardHeight(cardWidth) * 1.14 }}
    >
      {visibleCards.length === 0 && <EmptyCardSlot width={cardWidth} hasIcon={false} />}
      {visibleCards.map((card, index) => {
        const position = CARD_POSITIONS[visibleCards.length]?.[index] ?? 0
        const transform = [
          { translateX: position * offset * cardWidth },
          { translateY: (Math.abs(position) * 0.08 - 0.03) * cardWidth },
          { rotate: `${position * angle}deg` },
        ]
        const style = { position: "absolute", transform, zIndex: position === 0 ? 1 : 0 } as const
        const isCovered = areMotifsCovered && index !== frontIndex && !card.photoId
        const Face = isCovered ? CoveredFace : CardFace
        // The front card keeps its key, and so its views, when a list recycles the row.
        return (
          <Face key={index - frontIndex} {...card} width={cardWidth} isLabelHidden style={style} />
        )
      })}
    </View>
  )
}

export function DecorativeCardFan({ cardWidth }: DecorativeCardFanProps) {
  return <CardFan cards={DECORATIVE_CARDS} cardWidth={cardWidth} variant="wide" />
}

import { View } from "react-native"

import { getCardHeight } from "@/lib/cardArt/geometry"

import { CelticCrossSlot } from "./CelticCrossSlot"
import { GridSpread } from "./GridSpread"
import type { SpreadCard } from "./useSpreadCards"

/** The top left corner of each upright card, in card widths: the cross, then the staff upwards. */
const SLOTS = [
  { x: 1.5, y: 2.7 },
  { x: 1.5, y: 2.7, isCrossing: true },
  { x: 1.5, y: 4.6 },
  { x: 0, y: 2.7 },
  { x: 1.5, y: 0.8 },
  { x: 3, y: 2.7 },
  { x: 4.5, y: 5.4 },
  { x: 4.5, y: 3.6 },
  { x: 4.5, y: 1.8 },
  { x: 4.5, y: 0 },
]
const MAX_SLOT_X = Math.max(...SLOTS.map(slot => slot.x))
const MAX_SLOT_Y = Math.max(...SLOTS.map(slot => slot.y))
/** In points. */
const MAX_CARD_WIDTH = 84

type CelticCrossSpreadProps = { cards: SpreadCard[]; width: number }

export function CelticCrossSpread({ cards, width }: CelticCrossSpreadProps) {
  const cardWidth = Math.min(MAX_CARD_WIDTH, width / (MAX_SLOT_X + 1))
  const extraCards = cards.filter(card => card.number > SLOTS.length)

  return (
    <View className="items-center gap-5">
      <View
        style={{
          width: (MAX_SLOT_X + 1) * cardWidth,
          height: MAX_SLOT_Y * cardWidth + getCardHeight(cardWidth),
        }}
      >
        {SLOTS.map(({ x, y, isCrossing = false }, index) => (
          <CelticCrossSlot
            key={index}
            card={cards.find(card => card.number === index + 1)}
            cardWidth={cardWidth}
            left={x * cardWidth}
            top={y * cardWidth}
            isCrossing={isCrossing}
          />
        ))}
      </View>
      {extraCards.length > 0 && (
        <GridSpread cards={extraCards} width={width} maxCardWidth={cardWidth} />
      )}
    </View>
  )
}

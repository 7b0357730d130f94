import { View } from "react-native"

import { CELTIC_CROSS_SLOTS, getCelticCrossSize } from "@/lib/spreads/celticCross"

import { CelticCrossSlot } from "./CelticCrossSlot"
import { GridSpread } from "./GridSpread"
import type { SpreadCard } from "./useSpreadCards"

/** In points. */
const MAX_CARD_WIDTH = 84

type CelticCrossSpreadProps = { cards: SpreadCard[]; width: number }

export function CelticCrossSpread({ cards, width }: CelticCrossSpreadProps) {
  const cardWidth = Math.min(MAX_CARD_WIDTH, width / getCelticCrossSize(1).width)
  const extraCards = cards.filter(card => card.number > CELTIC_CROSS_SLOTS.length)

  return (
    <View className="items-center gap-5">
      <View style={getCelticCrossSize(cardWidth)}>
        {CELTIC_CROSS_SLOTS.map(({ x, y, isCrossing = false }, index) => (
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

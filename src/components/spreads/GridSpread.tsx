import { View } from "react-native"

import { getGridColumnCount } from "@/lib/spreads/spreadLayout"

import { CardNumberBadge } from "./CardNumberBadge"
import { SpreadCardFace } from "./SpreadCardFace"
import type { SpreadCard } from "./useSpreadCards"

/** In points. */
const CARD_GAP = 12

type GridSpreadProps = { cards: SpreadCard[]; width: number; maxCardWidth?: number }

export function GridSpread({ cards, width, maxCardWidth = 88 }: GridSpreadProps) {
  const columnCount = getGridColumnCount(cards.length)
  const cardWidth = Math.min(maxCardWidth, Math.floor((width + CARD_GAP) / columnCount - CARD_GAP))

  return (
    <View
      className="flex-row flex-wrap justify-center"
      style={{ gap: CARD_GAP, width: columnCount * (cardWidth + CARD_GAP) }}
    >
      {cards.map(card => (
        <View key={card.id}>
          <SpreadCardFace card={card} width={cardWidth} />
          <CardNumberBadge number={card.number} />
        </View>
      ))}
    </View>
  )
}

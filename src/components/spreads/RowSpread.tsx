import { View } from "react-native"

import { Text } from "@/components/ui/Text"

import { SpreadCardFace } from "./SpreadCardFace"
import type { SpreadCard } from "./useSpreadCards"

/** In points. */
const CARD_GAP = 12
const MAX_CARD_WIDTH = 140

type RowSpreadProps = { cards: SpreadCard[]; width: number }

export function RowSpread({ cards, width }: RowSpreadProps) {
  const cardWidth = Math.min(MAX_CARD_WIDTH, (width + CARD_GAP) / cards.length - CARD_GAP)

  return (
    <View className="flex-row" style={{ gap: CARD_GAP }}>
      {cards.map(card => (
        <View key={card.id} className="gap-2" style={{ width: cardWidth }}>
          <SpreadCardFace card={card} width={cardWidth} />
          {Boolean(card.position) && (
            <Text
              variant="caption"
              tone="onHeroMuted"
              maxFontSizeMultiplier={1.3}
              numberOfLines={2}
              className="text-center"
            >
              {card.position}
            </Text>
          )}
        </View>
      ))}
    </View>
  )
}

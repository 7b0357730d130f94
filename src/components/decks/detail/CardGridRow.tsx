import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { CardFace } from "@/components/cards/CardFace"
import { Text } from "@/components/ui/Text"
import type { KnownCard } from "@/lib/decks/cards/queries"
import { formatFrequency } from "@/lib/statistics/labels"
import { useContentWidth, useScaledWidth } from "@/lib/theme/layout"

/** In points. */
const MIN_CARD_WIDTH = 72
const COLUMN_GAP = 12
const MIN_COLUMN_COUNT = 2

type CardGridRowProps = {
  cards: KnownCard[]
  isUndrawnDimmed: boolean
  onOpen: (card: KnownCard) => void
}

export function useCardGrid(): { columnCount: number; cardWidth: number } {
  const gridWidth = useContentWidth() + COLUMN_GAP
  const minColumnWidth = useScaledWidth(MIN_CARD_WIDTH) + COLUMN_GAP
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(gridWidth / minColumnWidth))
  return { columnCount, cardWidth: gridWidth / columnCount - COLUMN_GAP }
}

export function CardGridRow({ cards, isUndrawnDimmed, onOpen }: CardGridRowProps) {
  const { t } = useTranslation()
  const { cardWidth } = useCardGrid()

  function renderCard(card: KnownCard, columnIndex: number) {
    const { name, drawCount } = card
    return (
      // The list recycles rows, and an index key lets them keep their views.
      <View key={columnIndex} style={{ width: cardWidth }}>
        <View aria-hidden className="gap-1.5">
          <View className={isUndrawnDimmed && drawCount === 0 ? "opacity-45" : "opacity-100"}>
            <CardFace {...card} width={cardWidth} isLabelHidden />
          </View>
          <Text variant="caption" numberOfLines={3} className="-mx-1 text-center">
            {name}
          </Text>
          {drawCount > 1 && (
            <View className="absolute -top-1.5 -right-1.5 min-w-6 rounded-full border-2 border-background bg-gold px-1.5 py-px">
              <Text variant="caption" tone="onGold" className="text-center font-body-semibold">
                {drawCount}
              </Text>
            </View>
          )}
        </View>
        <Pressable
          role="button"
          aria-label={drawCount > 0 ? `${name}, ${formatFrequency(drawCount, t)}` : name}
          onPress={() => onOpen(card)}
          className="absolute inset-0 active:bg-background/35"
        />
      </View>
    )
  }

  return (
    <View className="flex-row pt-1.5 pb-2.5" style={{ gap: COLUMN_GAP }}>
      {cards.map(renderCard)}
    </View>
  )
}

import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { CardFace } from "@/components/cards/CardFace"
import { Text } from "@/components/ui/Text"
import type { KnownCard } from "@/lib/decks/cards/queries"
import { formatFrequency } from "@/lib/statistics/labels"
import { useContentWidth, useScaledWidth } from "@/lib/theme/layout"
import { createExcerpt } from "@/lib/utils/text"

/** In points. */
const MIN_CARD_WIDTH = 72
const COLUMN_GAP = 12
const MIN_COLUMN_COUNT = 2
/** In characters. The name is shortened in code, so that the draw count after it stays visible. */
const MAX_NAME_LENGTH = 32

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
      <Pressable
        // The list recycles rows, which an index key lets keep their views.
        key={columnIndex}
        role="button"
        aria-label={drawCount > 0 ? `${name}, ${formatFrequency(drawCount, t)}` : name}
        onPress={() => onOpen(card)}
        className="gap-1.5 active:opacity-70"
        style={{ width: cardWidth }}
      >
        <View className={isUndrawnDimmed && drawCount === 0 ? "opacity-45" : "opacity-100"}>
          <CardFace {...card} width={cardWidth} isLabelHidden />
        </View>
        <Text variant="caption" className="-mx-1 text-center">
          {createExcerpt(name, MAX_NAME_LENGTH)}
          {drawCount > 0 && <Text variant="caption" tone="muted">{` ·\u00a0${drawCount}`}</Text>}
        </Text>
      </Pressable>
    )
  }

  return (
    <View className="flex-row pb-3" style={{ gap: COLUMN_GAP }}>
      {cards.map(renderCard)}
    </View>
  )
}

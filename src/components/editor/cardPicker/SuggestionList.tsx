import { FlashList } from "@shopify/flash-list"
import type { ReactElement } from "react"
import { View } from "react-native"

import { FlashListCell } from "@/components/ui/FlashListCell"
import type { CardChoice } from "@/lib/cards/parseCardEntry"
import { getDrawCount } from "@/lib/editor/cardPicker/suggestions"
import type { SuggestionContext } from "@/lib/editor/cardPicker/types"
import type { FormCard } from "@/lib/editor/schema"
import { useListContentStyle } from "@/lib/theme/layout"

import { SuggestionRow } from "./SuggestionRow"

export type SuggestionListProps = {
  cards: CardChoice[]
  context: SuggestionContext
  /** The reading's cards from the same deck. */
  placedCards: FormCard[]
  header?: ReactElement
  footer: ReactElement | null
  onSelect: (card: CardChoice) => void
}

export function SuggestionList({
  cards,
  context,
  placedCards,
  header,
  footer,
  onSelect,
}: SuggestionListProps) {
  const contentStyle = useListContentStyle()
  const placedKeys = new Set(placedCards.map(card => card.cardKey ?? card.name))

  return (
    <View className="-mx-5 flex-1">
      <FlashList
        data={cards}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        CellRendererComponent={FlashListCell}
        renderItem={({ item: card }) => (
          <SuggestionRow
            card={card}
            drawCount={getDrawCount(card, context)}
            isPlaced={placedKeys.has(card.cardKey ?? card.name)}
            onSelect={onSelect}
          />
        )}
      />
    </View>
  )
}

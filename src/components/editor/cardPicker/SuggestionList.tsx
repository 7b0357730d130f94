import { FlashList } from "@shopify/flash-list"
import type { ReactElement } from "react"
import { View } from "react-native"

import { FlashListCell } from "@/components/ui/FlashListCell"
import type { PickerCard } from "@/lib/editor/cardPicker/context"
import { useListContentStyle } from "@/lib/theme/layout"

import { SuggestionRow } from "./SuggestionRow"

export type SuggestionListProps = {
  cards: PickerCard[]
  /** Those of the reading's cards from the same deck. */
  placedIdentities: Set<string>
  header?: ReactElement
  footer: ReactElement | null
  onSelect: (card: PickerCard) => void
}

export function SuggestionList({
  cards,
  placedIdentities,
  header,
  footer,
  onSelect,
}: SuggestionListProps) {
  const contentStyle = useListContentStyle()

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
            isPlaced={placedIdentities.has(card.identity)}
            onSelect={onSelect}
          />
        )}
      />
    </View>
  )
}

import { FlashList } from "@shopify/flash-list"
import type { ReactElement } from "react"
import { View } from "react-native"

import { useSyncRefreshControl } from "@/components/records/useSyncRefreshControl"
import { FlashListCell } from "@/components/ui/FlashListCell"
import { useDuplicateNameLabels } from "@/lib/decks/useDuplicateNameLabels"
import type { Deck } from "@/lib/records/types"
import {
  SCREEN_PADDING,
  useContentWidth,
  useListContentStyle,
  useScaledWidth,
} from "@/lib/theme/layout"
import { dismissKeyboard } from "@/lib/utils/dismissKeyboard"

import { DeckTile } from "./DeckTile"

/** In points. */
const TILE_MARGIN = 6
const MIN_COLUMN_WIDTH = 140
const MAX_COVER_HEIGHT = 200

type DeckGridProps = { decks: Deck[]; header: ReactElement | null; emptyState: ReactElement }

export function DeckGrid({ decks, header, emptyState }: DeckGridProps) {
  const contentStyle = useListContentStyle()
  const refreshControl = useSyncRefreshControl()
  const duplicateLabels = useDuplicateNameLabels()
  const minColumnWidth = useScaledWidth(MIN_COLUMN_WIDTH)
  const gridWidth = useContentWidth() + 2 * TILE_MARGIN
  const columnCount = Math.max(1, Math.floor(gridWidth / minColumnWidth))
  const coverHeight = Math.min(MAX_COVER_HEIGHT, gridWidth / columnCount)

  return (
    <FlashList
      data={decks}
      numColumns={columnCount}
      keyExtractor={deck => deck.id}
      CellRendererComponent={FlashListCell}
      renderItem={({ item }) => (
        <View className="grow" style={{ padding: TILE_MARGIN }}>
          <DeckTile
            deck={item}
            caption={duplicateLabels.get(item.id) ?? item.content.author}
            coverHeight={coverHeight}
          />
        </View>
      )}
      refreshControl={refreshControl}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={{ paddingHorizontal: TILE_MARGIN }}
      ListEmptyComponent={emptyState}
      onScrollBeginDrag={dismissKeyboard}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={[
        contentStyle,
        { flexGrow: 1, paddingHorizontal: SCREEN_PADDING - TILE_MARGIN },
      ]}
    />
  )
}

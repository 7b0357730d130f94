import { FlashList, type FlashListRef, type ListRenderItemInfo } from "@shopify/flash-list"
import { type ReactElement, type Ref, useState } from "react"
import { View, type ScrollViewProps } from "react-native"

import { ErrorState } from "@/components/ui/ErrorState"
import { FlashListCell } from "@/components/ui/FlashListCell"
import { SectionHeader } from "@/components/ui/SectionHeader"
import type { SearchTerm } from "@/lib/journal/search/terms"
import { buildListItems, type ReadingListItem } from "@/lib/readings/listItems"
import type { ReadingPagesQuery } from "@/lib/readings/queries"
import { useReadingCaptionFormatter } from "@/lib/readings/useReadingCaptionFormatter"
import { useListContentStyle } from "@/lib/theme/layout"
import { useDateFormatter } from "@/lib/time/useDateFormatter"
import { dismissKeyboard } from "@/lib/utils/dismissKeyboard"
import { capitalizeText } from "@/lib/utils/text"

import { ReadingRow } from "./ReadingRow"

/** In points. Until the first drag, rows outside the viewport only delay the visible ones. */
const INITIAL_DRAW_DISTANCE = 30
const SCROLLING_DRAW_DISTANCE = 250

export type PagedReadingListRef = FlashListRef<ReadingListItem>

type PagedReadingListProps = Pick<ScrollViewProps, "refreshControl"> & {
  query: ReadingPagesQuery
  header?: ReactElement
  emptyState?: ReactElement
  hasMonthHeadings?: boolean
  /** Each row shows its time instead of its date. */
  isSingleDay?: boolean
  searchTerms?: SearchTerm[]
  cardIdentity?: string
  ref?: Ref<PagedReadingListRef>
}

/** Fills a `<Screen isPadded={false}>`. */
export function PagedReadingList({
  query: { data, isError, fetchNextPage, refetch },
  header,
  emptyState,
  hasMonthHeadings = false,
  isSingleDay = false,
  searchTerms,
  cardIdentity,
  refreshControl,
  ref,
}: PagedReadingListProps) {
  const contentStyle = useListContentStyle()
  const { formatDate } = useDateFormatter()
  const formatCaption = useReadingCaptionFormatter(isSingleDay)
  const [drawDistance, setDrawDistance] = useState(INITIAL_DRAW_DISTANCE)
  const items = data && !isError ? buildListItems(data.readings, hasMonthHeadings) : []

  function handleDragStart() {
    dismissKeyboard()
    setDrawDistance(SCROLLING_DRAW_DISTANCE)
  }

  function renderItem({ item }: ListRenderItemInfo<ReadingListItem>) {
    if (item.type === "month") {
      return (
        <SectionHeader
          title={capitalizeText(formatDate(item.month, "monthYear"))}
          className="pt-2 pb-3"
        />
      )
    }
    return (
      <View className="pb-2">
        <ReadingRow
          reading={item.reading}
          caption={formatCaption(item.reading.content)}
          searchTerms={searchTerms}
          cardIdentity={cardIdentity}
        />
      </View>
    )
  }

  return (
    <FlashList
      ref={ref}
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      CellRendererComponent={FlashListCell}
      ListHeaderComponent={header}
      ListEmptyComponent={isError ? <ErrorState onRetry={refetch} /> : data && emptyState}
      onEndReached={() => fetchNextPage({ cancelRefetch: false })}
      onEndReachedThreshold={1}
      // The default anchors the scroll offset to the visible rows, which hides a new first row.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      drawDistance={drawDistance}
      onScrollBeginDrag={handleDragStart}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, { flexGrow: 1 }]}
    />
  )
}

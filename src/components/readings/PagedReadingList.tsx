import { FlashList, type FlashListRef, type ListRenderItemInfo } from "@shopify/flash-list"
import { type ReactElement, type Ref, useState } from "react"
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollViewProps } from "react-native"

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

/** In points. Until the list first scrolls, rows outside the viewport only delay the visible ones. */
const INITIAL_DRAW_DISTANCE = 0
const SCROLLING_DRAW_DISTANCE = 250

type ListItem = ReadingListItem | { type: "header"; key: string; element: ReactElement }

export type PagedReadingListRef = FlashListRef<ListItem>

type PagedReadingListProps = Pick<ScrollViewProps, "refreshControl"> & {
  query: ReadingPagesQuery
  header?: ReactElement
  /**
   * Renders `header` as the first item. FlashList adds the height of a ListHeaderComponent to its
   * draw distance, so it would mount a full viewport of rows below the viewport.
   */
  isHeaderTall?: boolean
  emptyState?: ReactElement
  hasMonthHeadings?: boolean
  searchTerms?: SearchTerm[]
  cardIdentity?: string
  ref?: Ref<PagedReadingListRef>
}

/** Fills a `<Screen isPadded={false}>`. */
export function PagedReadingList({
  query: { data, isError, fetchNextPage, refetch },
  header,
  isHeaderTall = false,
  emptyState,
  hasMonthHeadings = false,
  searchTerms,
  cardIdentity,
  refreshControl,
  ref,
}: PagedReadingListProps) {
  const contentStyle = useListContentStyle()
  const { formatDate } = useDateFormatter()
  const formatCaption = useReadingCaptionFormatter()
  const [drawDistance, setDrawDistance] = useState(INITIAL_DRAW_DISTANCE)
  const rows = data && !isError ? buildListItems(data.readings, hasMonthHeadings) : []
  const hasHeaderItem = header !== undefined && isHeaderTall && rows.length > 0
  const items: ListItem[] = hasHeaderItem
    ? [{ type: "header", key: "header", element: header }, ...rows]
    : rows

  function handleDragStart() {
    dismissKeyboard()
    setDrawDistance(SCROLLING_DRAW_DISTANCE)
  }

  // A screen reader, a keyboard and a mouse wheel scroll without a drag.
  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    if (nativeEvent.contentOffset.y > 0) setDrawDistance(SCROLLING_DRAW_DISTANCE)
  }

  function renderItem({ item }: ListRenderItemInfo<ListItem>) {
    if (item.type === "header") return item.element
    if (item.type === "month") {
      return (
        <SectionHeader
          title={capitalizeText(formatDate(item.month, "monthYear"))}
          className="pt-2 pb-3"
        />
      )
    }
    return (
      <ReadingRow
        reading={item.reading}
        caption={formatCaption(item.reading.content)}
        searchTerms={searchTerms}
        cardIdentity={cardIdentity}
        className="mb-2"
      />
    )
  }

  // An empty list would be measured, and then rendered again for its rows.
  if (!data && !isError) return null

  const emptyElement = isError ? <ErrorState onRetry={refetch} /> : emptyState
  return (
    <FlashList
      ref={ref}
      data={items}
      // A tall header may fill the viewport, so that no row has to be mounted with it.
      overrideProps={{ initialDrawBatchSize: isHeaderTall ? 1 : 6 }}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      CellRendererComponent={FlashListCell}
      ListHeaderComponent={hasHeaderItem ? null : header}
      ListEmptyComponent={rows.length === 0 ? emptyElement : null}
      onEndReached={() => fetchNextPage({ cancelRefetch: false })}
      onEndReachedThreshold={1}
      // The default anchors the scroll offset to the visible rows, which hides a new first row.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      drawDistance={drawDistance}
      onScroll={handleScroll}
      onScrollBeginDrag={handleDragStart}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, { flexGrow: 1 }]}
    />
  )
}

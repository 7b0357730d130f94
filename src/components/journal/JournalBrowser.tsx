import { useScrollToTop } from "@react-navigation/native"
import { useEffect, useRef, useState } from "react"
import { View } from "react-native"

import { PagedReadingList, type PagedReadingListRef } from "@/components/readings/PagedReadingList"
import { useSyncRefreshControl } from "@/components/records/useSyncRefreshControl"
import { ChipRow } from "@/components/ui/ChipRow"
import { useFeatureAccess } from "@/lib/billing/gates"
import { useDeckSelection, useFilteredReadings } from "@/lib/journal/queries"
import { useLatestReadings } from "@/lib/readings/queries"
import type { ReadingType } from "@/lib/records/schemas/reading"

import { DeckFilterChip } from "./DeckFilterChip"
import { DormantBanner } from "./DormantBanner"
import { EmptyJournal } from "./EmptyJournal"
import { JournalSearchField } from "./JournalSearchField"
import { NoMatches } from "./NoMatches"
import { TypeFilterChip } from "./TypeFilterChip"

type JournalBrowserProps = { onClearFilters: () => void }

export function JournalBrowser({ onClearFilters }: JournalBrowserProps) {
  const [searchText, setSearchText] = useState("")
  const [deck, setDeck] = useDeckSelection()
  const [selectedType, setSelectedType] = useState<ReadingType | null>(null)
  const { hasTypeFilter } = useFeatureAccess()
  const type = hasTypeFilter ? selectedType : null
  const deckKey = deck?.deckKey
  const query = useFilteredReadings({ searchText, deckKey, type })
  const hasFilters = Boolean(query.data?.searchText) || deck !== null || type !== null
  const isJournalEmpty = useLatestReadings().data?.isJournalEmpty ?? false
  const refreshControl = useSyncRefreshControl()
  const listRef = useRef<PagedReadingListRef>(null)

  useScrollToTop(listRef)
  useEffect(() => {
    // An animation would render every row on the way.
    listRef.current?.scrollToTop({ animated: false })
  }, [searchText, deckKey, type])

  return (
    <>
      {(hasFilters || !isJournalEmpty) && (
        <View className="gap-2 px-5 pb-2">
          <JournalSearchField onSearch={setSearchText} />
          <ChipRow>
            <DeckFilterChip value={deck} onChange={setDeck} />
            <TypeFilterChip value={type} onChange={setSelectedType} isLocked={!hasTypeFilter} />
          </ChipRow>
        </View>
      )}
      <PagedReadingList
        ref={listRef}
        query={query}
        refreshControl={refreshControl}
        hasMonthHeadings
        // Above the keyboard, the banner would take the space of the first result.
        header={hasFilters ? undefined : <DormantBanner className="mb-2" />}
        emptyState={hasFilters ? <NoMatches onClearFilters={onClearFilters} /> : <EmptyJournal />}
      />
    </>
  )
}

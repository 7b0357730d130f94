import { useScrollToTop } from "@react-navigation/native"
import { useEffect, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { PagedReadingList, type PagedReadingListRef } from "@/components/readings/PagedReadingList"
import { useSyncRefreshControl } from "@/components/records/useSyncRefreshControl"
import { Chip } from "@/components/ui/Chip"
import { ChipRow } from "@/components/ui/ChipRow"
import { useFeatureAccess } from "@/lib/billing/gates"
import type { AdvancedFilters } from "@/lib/journal/filters"
import { useDeckSelection, useFilteredReadings } from "@/lib/journal/queries"
import { useLatestReadings } from "@/lib/readings/queries"
import { Star } from "@/lib/theme/icons"

import { DormantBanner } from "./DormantBanner"
import { EmptyJournal } from "./EmptyJournal"
import { AdvancedFiltersChip } from "./filters/AdvancedFiltersChip"
import { DeckFilterChip } from "./filters/DeckFilterChip"
import { JournalSearchField } from "./JournalSearchField"
import { NoMatches } from "./NoMatches"
import { ResultsHeader } from "./ResultsHeader"

type JournalBrowserProps = { initialSearchText: string; onClearFilters: () => void }

export function JournalBrowser({ initialSearchText, onClearFilters }: JournalBrowserProps) {
  const { t } = useTranslation()
  const { hasAdvancedSearch } = useFeatureAccess()
  const [searchText, setSearchText] = useState(initialSearchText)
  const [deck, setDeck] = useDeckSelection()
  const [isFavorite, setIsFavorite] = useState(false)
  const [advancedFilters, setAdvancedFilters] = useState<AdvancedFilters>({})
  const deckKey = deck?.deckKey
  const query = useFilteredReadings({
    searchText,
    deckKey,
    isFavorite,
    ...(hasAdvancedSearch && advancedFilters),
  })
  const { searchTerms, matchCount = null } = query.data ?? {}
  const isJournalEmpty = useLatestReadings().data?.isJournalEmpty ?? false
  const refreshControl = useSyncRefreshControl()
  const listRef = useRef<PagedReadingListRef>(null)

  useScrollToTop(listRef)
  useEffect(() => {
    // An animation would render every row between the two offsets.
    listRef.current?.scrollToTop({ animated: false })
  }, [searchText, deckKey, isFavorite, advancedFilters])

  return (
    <>
      {(matchCount !== null || !isJournalEmpty) && (
        <View className="gap-2 px-5 pb-2">
          <JournalSearchField initialText={initialSearchText} onSearch={setSearchText} />
          <ChipRow>
            <DeckFilterChip value={deck} onChange={setDeck} />
            <Chip
              role="checkbox"
              icon={Star}
              label={t("journal.favorites")}
              isSelected={isFavorite}
              onPress={() => setIsFavorite(!isFavorite)}
            />
            <AdvancedFiltersChip
              value={advancedFilters}
              onChange={setAdvancedFilters}
              matchCount={matchCount}
              isLocked={!hasAdvancedSearch}
            />
          </ChipRow>
        </View>
      )}
      <PagedReadingList
        ref={listRef}
        query={query}
        searchTerms={searchTerms}
        refreshControl={refreshControl}
        hasMonthHeadings={!searchTerms?.length}
        header={
          matchCount === null ? (
            <DormantBanner className="mb-2" />
          ) : (
            <ResultsHeader searchTerms={searchTerms ?? []} matchCount={matchCount} />
          )
        }
        emptyState={
          matchCount === null ? (
            <EmptyJournal />
          ) : (
            <NoMatches
              isFavoriteFilter={isFavorite && !searchText}
              onClearFilters={onClearFilters}
            />
          )
        }
      />
    </>
  )
}

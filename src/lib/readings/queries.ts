import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query"

import type { Database } from "@/lib/database/createDatabase"
import { useJournal } from "@/lib/records/context"
import { saveMinorChange } from "@/lib/records/localWrite"
import {
  useJournalMutation,
  useFocusCondition,
  useJournalAccess,
  useJournalQuery,
} from "@/lib/records/queries"
import type { JournalScope } from "@/lib/records/scope"
import type { Reading } from "@/lib/records/types"
import { getFreeWindowEnd, countDormantReadings, isReadingDormant } from "@/lib/records/visibility"
import { formatIsoDate } from "@/lib/time/localTime"

import type { PageCursor, PageRequest, ReadingPage } from "./paging"
import { findReading, loadLatestReadings, type LatestReadings } from "./storage"
import { listUsedLabels, type UsedLabels } from "./usedLabels"

const READING_KEY = "readingWithDormancy"

/** The data is the first page, with the readings of every loaded page. */
export type ReadingPagesQuery<Page = ReadingPage> = UseInfiniteQueryResult<Page>

export function useReadingWithDormancy(
  id: string,
): UseQueryResult<{ reading: Reading | null; isDormant: boolean }> {
  return useJournalQuery([READING_KEY, id], async (database, scope) => ({
    reading: await findReading(database, id, scope),
    isDormant: await isReadingDormant(database, id, scope),
  }))
}

/** Call the result just before opening Reading detail, whose first frame then shows `reading`. */
export function useSeedReadingQuery(): (reading: Reading) => void {
  const queryClient = useQueryClient()
  const { buildQueryKey } = useJournalAccess()
  return reading => {
    const queryKey = buildQueryKey([READING_KEY, reading.id])
    queryClient.setQueryData(queryKey, { reading, isDormant: false })
    void queryClient.invalidateQueries({ queryKey })
  }
}

/** The device's date on which a reading of `occurredAt` goes dormant. Null on the premium tier. */
export function useDormancyDate(occurredAt: string): string | null {
  return useJournal().isPremium ? null : formatIsoDate(getFreeWindowEnd(new Date(occurredAt)))
}

export function useSetFavorite(id: string): UseMutationResult<void, Error, boolean> {
  return useJournalMutation(
    (database, isFavorite, scope) =>
      saveMinorChange(database, { recordType: "reading", id }, { isFavorite }, scope),
    { isCollectionUnchanged: true },
  )
}

export function useUsedLabels(): UseQueryResult<UsedLabels> {
  return useJournalQuery(["usedLabels"], listUsedLabels)
}

export function useLatestReadings(): UseQueryResult<LatestReadings> {
  return useJournalQuery(["latestReadings"], loadLatestReadings)
}

/**
 * When `key` changes, the same user's previous results stay until the first page has loaded. A
 * screen that is not in view reloads its pages when it is focused again.
 */
export function useReadingPages<Page extends ReadingPage>(
  key: QueryKey,
  loadPage: (database: Database, request: PageRequest, scope: JournalScope) => Promise<Page>,
  { isEnabled } = { isEnabled: true },
): ReadingPagesQuery<Page> {
  const isQueryEnabled = useFocusCondition()
  const { database, getScope, buildQueryKey, keepPreviousResult } = useJournalAccess()
  return useInfiniteQuery({
    queryKey: buildQueryKey(key),
    queryFn: ({ pageParam }) => loadPage(database, { cursor: pageParam }, getScope()),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: page => page.nextCursor,
    select: mergePages<Page>,
    enabled: isEnabled && isQueryEnabled,
    placeholderData: keepPreviousResult,
  })
}

export function useDormantCount(): UseQueryResult<number> {
  return useJournalQuery(["dormantCount"], countDormantReadings)
}

function mergePages<Page extends ReadingPage>({ pages }: InfiniteData<Page>): Page {
  return pages.reduce((merged, page) => ({
    ...merged,
    readings: merged.readings.concat(page.readings),
  }))
}

import { useQueryClient } from "@tanstack/react-query"
import { useEffect, useRef } from "react"

import { refreshJournalQueries, useJournalQuery } from "@/lib/records/queries"
import { useCurrentDate } from "@/lib/time/useCurrentDate"
import { useOnIntervalExit } from "@/lib/time/useOnIntervalExit"

import { findGateInterval } from "./gateInterval"

/** Refreshes the journal queries at the moments when time alone changes their results. */
export function useTimeBoundaryRefresh(): void {
  const queryClient = useQueryClient()
  const { data: gateInterval } = useJournalQuery(["gateInterval"], findGateInterval)
  useOnIntervalExit(gateInterval, () => refreshJournalQueries(queryClient))

  // The date changes at midnight, and also with the time zone.
  const currentDate = useCurrentDate()
  const previousDate = useRef(currentDate)
  useEffect(() => {
    if (previousDate.current !== currentDate) refreshJournalQueries(queryClient)
    previousDate.current = currentDate
  }, [currentDate, queryClient])
}

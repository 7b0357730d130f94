import type { ReactNode } from "react"

import { getJournalUserId } from "@/lib/account/schema"
import { useLatestSession } from "@/lib/account/store"
import { useIsPremium } from "@/lib/billing/store"
import { createCollection } from "@/lib/records/collection"
import { CollectionContext, JournalContext, type Journal } from "@/lib/records/context"
import { useCollectionRecords } from "@/lib/records/queries"
import { DateFormatterContext, useCreateDateFormatter } from "@/lib/time/useDateFormatter"

type JournalProviderProps = Pick<Journal, "database"> & { children: ReactNode }

export function JournalProvider({ database, children }: JournalProviderProps) {
  const userId = getJournalUserId(useLatestSession())
  const isPremium = useIsPremium()
  const dateFormatter = useCreateDateFormatter()

  return (
    <JournalContext value={{ database, userId, isPremium }}>
      <DateFormatterContext value={dateFormatter}>
        <CollectionProvider>{children}</CollectionProvider>
      </DateFormatterContext>
    </JournalContext>
  )
}

function CollectionProvider({ children }: { children: ReactNode }) {
  const { data: records } = useCollectionRecords()

  return <CollectionContext value={createCollection(records)}>{children}</CollectionContext>
}

import type { ReactNode } from "react"

import { getJournalUserId } from "@/lib/account/schema"
import { useLatestSession } from "@/lib/account/store"
import { useIsPremium } from "@/lib/billing/store"
import { createCollection } from "@/lib/records/collection"
import { CollectionContext, JournalContext, type Journal } from "@/lib/records/context"
import { useCollectionRecords } from "@/lib/records/queries"

type JournalProviderProps = Pick<Journal, "database"> & { children: ReactNode }

export function JournalProvider({ database, children }: JournalProviderProps) {
  const userId = getJournalUserId(useLatestSession())
  const isPremium = useIsPremium()

  return (
    <JournalContext value={{ database, userId, isPremium }}>
      <CollectionProvider>{children}</CollectionProvider>
    </JournalContext>
  )
}

function CollectionProvider({ children }: { children: ReactNode }) {
  const { data: records } = useCollectionRecords()

  return <CollectionContext value={createCollection(records)}>{children}</CollectionContext>
}

import type { ReactNode } from "react"

import { useUserId } from "@/lib/account/store"
import { useIsPremium } from "@/lib/billing/store"
import type { Database } from "@/lib/database/createDatabase"
import { JournalContext } from "@/lib/records/context"

type JournalProviderProps = { database: Database; children: ReactNode }

export function JournalProvider({ database, children }: JournalProviderProps) {
  const userId = useUserId()
  const isPremium = useIsPremium()

  return <JournalContext value={{ database, userId, isPremium }}>{children}</JournalContext>
}

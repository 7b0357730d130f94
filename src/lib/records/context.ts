import { createContext, use } from "react"

import type { Database } from "@/lib/database/createDatabase"

import { createCollection, type Collection } from "./collection"
import type { JournalScope } from "./scope"

export type Journal = Omit<JournalScope, "now"> & { database: Database }

export const JournalContext = createContext<Journal | null>(null)

export function useJournal(): Journal {
  const journal = use(JournalContext)
  if (!journal) throw new Error("useJournal was called outside JournalContext")
  return journal
}

export function useDatabase(): Database {
  return useJournal().database
}

export const CollectionContext = createContext(createCollection())

/** The decks, card names and card photos of the owner whose journal is shown. */
export function useCollection(): Collection {
  return use(CollectionContext)
}

import { compact } from "es-toolkit/array/compact"
import { sortBy } from "es-toolkit/array/sortBy"
import { xor } from "es-toolkit/array/xor"

import type { Database } from "@/lib/database/createDatabase"
import { listCardEntries } from "@/lib/decks/cards/entryStorage"
import { joinMeanings } from "@/lib/decks/cards/meanings"
import { createCollection, resolveReading, type ResolvedDrawnCard } from "@/lib/records/collection"
import { loadCollectionRecords } from "@/lib/records/collectionStorage"
import { rebuildAllDerivedRows } from "@/lib/records/derivedStorage"
import type { OwnerScope } from "@/lib/records/scope"
import { loadReadings, selectOwnedReadings } from "@/lib/records/visibility"

const IDENTITY_TABLES = ["drawnCards", "deckCards", "deckReferences", "readingTexts"] as const

type OwnerDatabase = { database: Database; scope: OwnerScope }

export type ShownCard = ResolvedDrawnCard & { meanings: string[] }

/** Every drawn card as its reading and its page show it, in an order that all devices share. */
export async function listShownCards({ database, scope }: OwnerDatabase): Promise<ShownCard[]> {
  const collection = createCollection(await loadCollectionRecords(database, scope))
  const readings = await loadReadings(selectOwnedReadings(database, scope))
  const cards = sortBy(readings, ["createdAt", "id"]).flatMap(
    ({ content }) => resolveReading(collection, content).cards,
  )
  return Promise.all(
    cards.map(async card => {
      const entries = await listCardEntries(database, { identity: card.identity }, scope)
      return { ...card, meanings: compact(joinMeanings(entries).split("\n\n")).sort() }
    }),
  )
}

/** Rebuilds all derived rows, and returns those that differ, as JSON. */
export async function listStaleRows({ database }: OwnerDatabase): Promise<string[]> {
  async function listRows(): Promise<string[]> {
    const queries = IDENTITY_TABLES.map(table => database.selectFrom(table).selectAll().execute())
    return (await Promise.all(queries)).flat().map(row => JSON.stringify(row))
  }
  const storedRows = await listRows()
  await rebuildAllDerivedRows(database)
  return xor(storedRows, await listRows())
}

/** Those of `meanings` that neither a live nor a restorable record holds. */
export async function listLostMeanings(
  { database }: OwnerDatabase,
  meanings: string[],
): Promise<string[]> {
  const rows = await database.selectFrom("records").select("contentJson").execute()
  return meanings.filter(meaning => !rows.some(row => row.contentJson?.includes(meaning)))
}

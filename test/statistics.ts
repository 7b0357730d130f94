import type { CardKey } from "@/lib/cards/catalog/cardKeys"
import { getCardName } from "@/lib/cards/vocabulary/cardNames"
import type { Database } from "@/lib/database/createDatabase"
import { loadCollection } from "@/lib/records/collectionStorage"
import type { DrawnCard, ReadingContent } from "@/lib/records/schemas/reading"
import type { JournalScope } from "@/lib/records/scope"
import { putRecords } from "@/lib/records/storage"
import type { Reading } from "@/lib/records/types"
import { loadDrawTotals } from "@/lib/statistics/storage"
import { summarizeDraws } from "@/lib/statistics/summary"
import type { StatisticsFilters } from "@/lib/statistics/types"

import { insertReading } from "./database"
import { buildCard, subtractDaysFromNow } from "./factories"

export function buildCatalogCard(cardKey: CardKey, overrides: Partial<DrawnCard> = {}): DrawnCard {
  return buildCard({ cardKey, name: getCardName(cardKey, null, "en"), ...overrides })
}

/** Inserts one reading for each age, in days before NOW. */
export async function insertPastReadings(
  database: Database,
  agesInDays: number[],
  content: Partial<ReadingContent> = {},
): Promise<void> {
  for (const age of agesInDays) {
    await insertReading(database, { ...content, occurredAt: subtractDaysFromNow(age) })
  }
}

export async function insertConflictCopy(database: Database, source: Reading): Promise<Reading> {
  const copy = { ...(await insertReading(database, source.content)), conflictSourceId: source.id }
  await putRecords(database, [copy])
  return copy
}

/** What `useStatistics` returns. */
export async function loadStatistics(
  database: Database,
  filters: StatisticsFilters,
  scope: JournalScope,
) {
  const totals = await loadDrawTotals(database, filters, scope)
  return summarizeDraws(totals, await loadCollection(database, scope))
}

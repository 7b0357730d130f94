import dayjs from "dayjs"
import { sql, type RawBuilder, type SelectQueryBuilder } from "kysely"

import type { Database } from "@/lib/database/createDatabase"
import type { Tables } from "@/lib/database/types"

import { parseRecordRow } from "./rows"
import { isInOwnerScope, type JournalScope, type OwnerScope } from "./scope"
import type { Reading } from "./types"

// In hours, so that a daylight saving change does not alter the length of the 30 days.
const FREE_WINDOW_HOURS = 720

const TIME_COLUMNS = { readings: "readings.occurredAt", deckReferences: "deckReferences.drawnAt" }

type DatedTable = keyof typeof TIME_COLUMNS

export type ReadingsQuery = SelectQueryBuilder<Tables, "readings", object>
export type CardsQuery = SelectQueryBuilder<Tables, "readings" | "drawnCards", object>
export type CardScanQuery = SelectQueryBuilder<Tables, "drawnCards", object>

/** The start of the period that the free tier's quota and visibility cover. */
export function getFreeWindowStart(now: Date): Date {
  return dayjs(now).subtract(FREE_WINDOW_HOURS, "hour").toDate()
}

export function getFreeWindowEnd(windowStart: Date): Date {
  return dayjs(windowStart).add(FREE_WINDOW_HOURS, "hour").toDate()
}

/** Loads every reading of `query`, in its order. Lists use `loadReadingPage`. */
export async function loadReadings(query: ReadingsQuery): Promise<Reading[]> {
  const rows = await query
    .innerJoin("records", "records.rowId", "readings.recordRowId")
    .selectAll("records")
    .execute()
  return rows.map(parseRecordRow<Reading>)
}

export function selectVisibleReadings(database: Database, scope: JournalScope): ReadingsQuery {
  return database.selectFrom("readings").where(isVisible(scope))
}

/** The decks of `selectVisibleReadings` without the join, which dominates an aggregate. */
export function selectVisibleDeckReferences(
  database: Database,
  scope: JournalScope,
): SelectQueryBuilder<Tables, "deckReferences", object> {
  return database
    .selectFrom("deckReferences")
    .where("drawnAt", "is not", null)
    .where(isVisible(scope, "deckReferences"))
}

export function selectCountedReadings(database: Database, scope: JournalScope): ReadingsQuery {
  return database.selectFrom("readings").where(isCounted(scope))
}

export function selectCountedCards(database: Database, scope: JournalScope): CardsQuery {
  const readings = selectCountedReadings(database, scope)
  return readings.innerJoin("drawnCards", "drawnCards.recordRowId", "readings.recordRowId")
}

/** The cards of `selectCountedCards` without the join, which dominates a whole-journal aggregate. */
export function scanCountedCards(
  database: Database,
  scope: JournalScope,
  readingFilter: RawBuilder<boolean> = sql`true`,
): CardScanQuery {
  const excludedRowIds = database
    .selectFrom("readings")
    .select("recordRowId")
    .where(({ and, not }) => not(and([isCounted(scope), readingFilter])))
  return database.selectFrom("drawnCards").where("recordRowId", "not in", excludedRowIds)
}

export async function countDormantReadings(
  database: Database,
  scope: JournalScope,
): Promise<number> {
  const { dormantCount } = await selectDormantReadings(database, scope)
    .select(({ fn }) => fn.countAll<number>().as("dormantCount"))
    .executeTakeFirstOrThrow()
  return dormantCount
}

export async function isReadingDormant(
  database: Database,
  id: string,
  scope: JournalScope,
): Promise<boolean> {
  const row = await selectDormantReadings(database, scope)
    .innerJoin("records", "records.rowId", "readings.recordRowId")
    .where("records.id", "=", id)
    .select("records.id")
    .executeTakeFirst()
  return row !== undefined
}

/** Includes dormant readings. */
export function selectOwnedReadings(database: Database, scope: OwnerScope): ReadingsQuery {
  return database.selectFrom("readings").where(isInOwnerScope("readings", scope))
}

export function selectDormantReadings(database: Database, scope: JournalScope): ReadingsQuery {
  return selectOwnedReadings(database, scope).where(({ not }) => not(isWithinTier(scope)))
}

/** The draws in a reading for a querent are not the user's own. */
export function isCountedForUser(scope: JournalScope): RawBuilder<boolean> {
  return sql`(${isCounted(scope)} and readings.querentKey is null)`
}

/** A conflict copy is not counted, because it repeats the draw of another reading. */
function isCounted(scope: JournalScope): RawBuilder<boolean> {
  return sql`(${isVisible(scope)} and readings.isConflictCopy = 0)`
}

/** The one predicate behind every list, search, count and statistic. */
function isVisible(scope: JournalScope, table: DatedTable = "readings"): RawBuilder<boolean> {
  return sql`(${isInOwnerScope(table, scope)} and ${isWithinTier(scope, table)})`
}

function isWithinTier(
  { isPremium, now }: JournalScope,
  table: DatedTable = "readings",
): RawBuilder<boolean> {
  return isPremium
    ? sql`true`
    : sql`${sql.ref(TIME_COLUMNS[table])} >= ${getFreeWindowStart(now).getTime()}`
}

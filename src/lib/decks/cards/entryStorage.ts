import { groupBy } from "es-toolkit/array/groupBy"
import { mapValues } from "es-toolkit/object/mapValues"
import type { Selectable, SelectQueryBuilder } from "kysely"

import type { Database } from "@/lib/database/createDatabase"
import type { RecordsTable, Tables } from "@/lib/database/types"
import type { IdentifiedCard } from "@/lib/records/cardIdentity"
import { isCardDrawn } from "@/lib/records/drawnCardRows"
import { parseRecordRow } from "@/lib/records/rows"
import { MAX_READING_PHOTO_COUNT } from "@/lib/records/schemas/reading"
import { isInOwnerScope, type JournalScope, type OwnerScope } from "@/lib/records/scope"
import type { DeckCard } from "@/lib/records/types"
import { selectOwnedReadings, selectVisibleReadings } from "@/lib/records/visibility"

import { joinMeanings } from "./meanings"

/** `reversed` is the card's orientation in the photo's reading. */
export type ReadingPhoto = { photoId: string; reversed: boolean }

/** The live entries of one deck, or of one card in every deck, newest first. */
export async function listCardEntries(
  database: Database,
  filter: { deckKey: string } | { identity: string },
  scope: OwnerScope,
): Promise<DeckCard[]> {
  const rows = await selectEntries(database, scope)
    .where(({ and }) => and(filter))
    .execute()
  return rows.map(parseRecordRow<DeckCard>)
}

/** The user's meanings by identity. A card without entries is absent. */
export async function loadOwnMeanings(
  database: Database,
  identities: string[],
  scope: OwnerScope,
): Promise<Record<string, string>> {
  const rows = await selectEntries(database, scope)
    .select("identity")
    .where("identity", "in", identities)
    .execute()
  return mapValues(
    groupBy(rows, row => row.identity),
    cardRows => joinMeanings(cardRows.map(parseRecordRow<DeckCard>)),
  )
}

function selectEntries(
  database: Database,
  scope: OwnerScope,
): SelectQueryBuilder<Tables, "deckCards" | "records", Selectable<RecordsTable>> {
  return database
    .selectFrom("deckCards")
    .where(isInOwnerScope("deckCards", scope))
    .innerJoin("records", "records.rowId", "deckCards.recordRowId")
    .selectAll("records")
    .orderBy("records.updatedAt", "desc")
    .orderBy("records.rowId", "desc")
}

/** The entries whose deletion removes a card from its deck. Empty for a catalog or a drawn card. */
export async function listRemovableEntries(
  database: Database,
  { cardKey, identity }: Pick<IdentifiedCard, "cardKey" | "identity">,
  scope: OwnerScope,
): Promise<DeckCard[]> {
  if (cardKey !== null || (await isCardDrawn(selectOwnedReadings(database, scope), identity)))
    return []
  return listCardEntries(database, { identity }, scope)
}

/** The latest photos of the visible readings in which `card` was drawn from its deck. */
export async function listCardReadingPhotos(
  database: Database,
  { deckKey, identity }: Pick<IdentifiedCard, "deckKey" | "identity">,
  scope: JournalScope,
): Promise<ReadingPhoto[]> {
  const rows = await selectVisibleReadings(database, scope)
    .innerJoin("drawnCards", "drawnCards.recordRowId", "readings.recordRowId")
    .innerJoin("photos", "photos.recordRowId", "readings.recordRowId")
    .select(["photos.id as photoId", "reversed"])
    .where("identity", "=", identity)
    .where("deckKey", "=", deckKey)
    .groupBy("photos.id")
    .orderBy("drawnAt", "desc")
    .limit(MAX_READING_PHOTO_COUNT)
    .execute()
  return rows.map(({ photoId, reversed }) => ({ photoId, reversed: reversed === 1 }))
}

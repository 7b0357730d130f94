import { sql, type RawBuilder } from "kysely"

import type { DrawnCardsTable } from "@/lib/database/types"

import { identifyCard, type CardIndex, type IdentifiedCard } from "./cardIdentity"
import type { ReadingsQuery } from "./visibility"

/** The columns of `drawnCards` that `identifyCardRow` needs. */
export const CARD_REFERENCE_COLUMNS = [
  "name",
  "cardKey",
  "isFreeText",
  "deckId",
  "deckNameText",
  "cardSystem",
] as const

export type CardReferenceRow = Pick<DrawnCardsTable, (typeof CARD_REFERENCE_COLUMNS)[number]>

export function identifyCardRow(index: CardIndex, row: CardReferenceRow): IdentifiedCard {
  return identifyCard(index, { ...row, isFreeText: row.isFreeText === 1 })
}

/** A reading belongs to its own deck and to the second deck of any of its cards. */
export function isReadingOfDeck(deckKey: string): RawBuilder<boolean> {
  return sql`readings.recordRowId in (select recordRowId from deckReferences where deckKey = ${deckKey})`
}

/** True if one of `readings` has the card `identity`. */
export async function isCardDrawn(readings: ReadingsQuery, identity: string): Promise<boolean> {
  const draw = await readings
    .innerJoin("drawnCards", "drawnCards.recordRowId", "readings.recordRowId")
    .select("identity")
    .where("identity", "=", identity)
    .limit(1)
    .executeTakeFirst()
  return draw !== undefined
}

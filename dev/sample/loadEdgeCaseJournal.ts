import dayjs from "dayjs"

import type { Database } from "@/lib/database/createDatabase"
import { createRecordMetadata } from "@/lib/records/localWrite"
import { buildEmptyContent } from "@/lib/records/schemas/reading"
import { putRecords } from "@/lib/records/storage"
import type { Deck, Reading, RecordMetadata } from "@/lib/records/types"

import { EDGE_CASE_READINGS, LONGEST_DECK } from "./edgeCases"
import { createSeededRandom } from "./seededRandom"

// A fixed seed gives each record the same id on every load.
const ID_SEED = 0xed6e

/** Stores the edge cases, and a conflict copy of one of them that the server has rejected. */
export async function loadEdgeCaseJournal(
  database: Database,
  ownerId: string,
  now: Date,
): Promise<void> {
  const random = createSeededRandom(ID_SEED)

  function buildMetadata(): RecordMetadata {
    return createRecordMetadata(random.createUuid(), ownerId, now)
  }

  const deck: Deck = { ...buildMetadata(), recordType: "deck", content: LONGEST_DECK }
  const readings = Object.values(EDGE_CASE_READINGS).map((fields, index): Reading => ({
    ...buildMetadata(),
    recordType: "reading",
    content: { ...buildEmptyContent(dayjs(now).subtract(index, "day").toDate()), ...fields },
  }))
  const conflictCopies = readings.slice(0, 1).map((source): Reading => ({
    ...source,
    ...buildMetadata(),
    conflictSourceId: source.id,
    syncState: "failed",
    syncErrorCode: "limit_exceeded",
  }))
  await putRecords(database, [deck, ...conflictCopies, ...readings])
}

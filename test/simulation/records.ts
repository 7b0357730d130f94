import { parseRecordRow } from "@/lib/records/rows"
import { isInOwnerScope } from "@/lib/records/scope"
import type { ContentByType, LiveRecord } from "@/lib/records/types"
import { buildDeckCardContent, buildReadingContent } from "@test/factories"
import type { SyncDevice } from "@test/sync/SyncDevice"

export const SIMULATED_TYPES = ["reading", "deckCard", "spread"] as const

type SimulatedType = (typeof SIMULATED_TYPES)[number]
export type SimulatedRecord = LiveRecord<SimulatedType>

const LAYOUT = [{ label: "Here", x: 0, y: 0, scale: 1, isSideways: false }]

export const CONTENT_BUILDERS: { [Type in SimulatedType]: (text: string) => ContentByType[Type] } =
  {
    reading: notes => buildReadingContent({ notes }),
    deckCard: meaning => buildDeckCardContent({ meaning }),
    spread: notes => ({ name: "Crossroads", layout: LAYOUT, notes }),
  }

export function getText({ recordType, content }: SimulatedRecord): string {
  return (recordType === "deckCard" ? content.meaning : content.notes) ?? ""
}

export function isLive(record: SimulatedRecord): boolean {
  return record.deletedAt === null
}

/** The records of the shown journal that have content, tombstones included. */
export async function listShownRecords(device: SyncDevice): Promise<SimulatedRecord[]> {
  const rows = await device.database
    .selectFrom("records")
    .selectAll()
    .where(isInOwnerScope("records", await device.getScope()))
    .where("contentJson", "is not", null)
    .orderBy("rowId")
    .execute()
  return rows.map(parseRecordRow<SimulatedRecord>)
}

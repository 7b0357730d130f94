import type { Reading } from "@/lib/records/types"
import { formatRecordedDate } from "@/lib/time/localTime"

export type ReadingListItem =
  /** `month` is "YYYY-MM". */
  { type: "month"; key: string; month: string } | { type: "reading"; key: string; reading: Reading }

export function buildListItems(readings: Reading[], hasMonthHeadings: boolean): ReadingListItem[] {
  const items: ReadingListItem[] = []
  let previousMonth: string | null = null
  for (const reading of readings) {
    const month = formatRecordedDate(reading.content).slice(0, "YYYY-MM".length)
    if (hasMonthHeadings && month !== previousMonth) {
      items.push({ type: "month", key: month, month })
    }
    items.push({ type: "reading", key: reading.id, reading })
    previousMonth = month
  }
  return items
}

import dayjs from "dayjs"

import type { Database } from "@/lib/database/createDatabase"
import type { JournalScope } from "@/lib/records/scope"
import { getFreeWindowEnd, selectCountedReadings } from "@/lib/records/visibility"
import type { FollowUpReminder } from "@/lib/services"
import { formatIsoDate } from "@/lib/time/localTime"

/** iOS keeps 64 pending notifications, and the repeating reminders take up to three. */
const MAX_FOLLOW_UP_COUNT = 60

/** The earliest follow-ups whose reading will still be visible at `reminderTime` on their date. */
export async function listFollowUpReminders(
  database: Database,
  reminderTime: string,
  scope: JournalScope,
): Promise<FollowUpReminder[]> {
  const rows = await selectCountedReadings(database, scope)
    .where("followUpDate", ">=", formatIsoDate(scope.now))
    .innerJoin("records", "records.rowId", "readings.recordRowId")
    .select(["records.id", "occurredAt", "followUpDate"])
    .orderBy("followUpDate")
    .orderBy("occurredAt")
    .execute()

  const reminders = rows.flatMap(({ id, occurredAt, followUpDate }) => {
    const time = dayjs(`${followUpDate}T${reminderTime}`)
    const willBeDormant = !scope.isPremium && time.isAfter(getFreeWindowEnd(new Date(occurredAt)))
    return time.isAfter(scope.now) && !willBeDormant
      ? { readingId: id, timeMs: time.valueOf() }
      : []
  })
  return reminders.slice(0, MAX_FOLLOW_UP_COUNT)
}

import dayjs from "dayjs"

import { MINUTE_MS } from "@/lib/time/durations"
import { createRecordedInstant, getRecordedTime, type RecordedInstant } from "@/lib/time/localTime"

/** The current clock time on `localDate` ("YYYY-MM-DD"), and never later than `now`. */
export function createInitialTime(now: Date, localDate: string | undefined): RecordedInstant {
  const time = localDate ? dayjs(`${localDate}T${dayjs(now).format("HH:mm:ss")}`).toDate() : now
  return createRecordedInstant(time < now ? time : now)
}

/** The date for which a picker in the device's time zone shows the recorded clock time. */
export function convertToPickerDate(time: RecordedInstant): Date {
  return dayjs(getRecordedTime(time).format("YYYY-MM-DDTHH:mm:ss.SSS")).toDate()
}

/** A reading from another time zone keeps its offset, so `pickerDate` is a clock time in that zone. */
export function convertFromPickerDate(pickerDate: Date, time: RecordedInstant): RecordedInstant {
  const deviceTime = createRecordedInstant(pickerDate)
  if (isInDeviceTimeZone(time)) return deviceTime
  const offsetDifferenceMs = (deviceTime.utcOffsetMinutes - time.utcOffsetMinutes) * MINUTE_MS
  return { ...time, occurredAt: new Date(pickerDate.getTime() + offsetDifferenceMs).toISOString() }
}

export function getMaximumPickerDate(time: RecordedInstant, now: Date): Date {
  if (isInDeviceTimeZone(time)) return now
  return convertToPickerDate({ ...time, occurredAt: now.toISOString() })
}

function isInDeviceTimeZone({ occurredAt, utcOffsetMinutes }: RecordedInstant): boolean {
  return createRecordedInstant(new Date(occurredAt)).utcOffsetMinutes === utcOffsetMinutes
}

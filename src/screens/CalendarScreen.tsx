import { LockedCalendar } from "@/components/calendar/LockedCalendar"
import { ReadingCalendar } from "@/components/calendar/ReadingCalendar"
import { useFeatureAccess } from "@/lib/billing/gates"

export function CalendarScreen() {
  const { hasCalendar } = useFeatureAccess()
  return hasCalendar ? <ReadingCalendar /> : <LockedCalendar />
}

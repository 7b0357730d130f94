import { LockedCalendar } from "@/components/journal/calendar/LockedCalendar"
import { ReadingCalendar } from "@/components/journal/calendar/ReadingCalendar"
import { useFeatureAccess } from "@/lib/billing/gates"

export function CalendarScreen() {
  const { hasCalendar } = useFeatureAccess()
  return hasCalendar ? <ReadingCalendar /> : <LockedCalendar />
}

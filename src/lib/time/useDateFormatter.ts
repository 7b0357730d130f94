import { useCalendars, useLocales, Weekday } from "expo-localization"
import { createContext, use } from "react"
import { useTranslation } from "react-i18next"

import { useLanguage } from "@/lib/i18n/i18n"

import { createDateFormatter, type DateFormatter } from "./dateFormatter"
import { formatIsoDate } from "./localTime"
import { useClockValue } from "./useClockValue"

const MONTH_FIRST_REGIONS = new Set<string | null>(["US", "CA", "PH"])

/** Shares one formatter, because each needs two synchronous native calls, listeners and a timer. */
export const DateFormatterContext = createContext<DateFormatter | null>(null)

export function useDateFormatter(): DateFormatter {
  const dateFormatter = use(DateFormatterContext)
  if (!dateFormatter) throw new Error("useDateFormatter was called outside DateFormatterContext")
  return dateFormatter
}

/** The value for DateFormatterContext. */
export function useCreateDateFormatter(): DateFormatter {
  const { t } = useTranslation()
  const language = useLanguage()
  const [locale] = useLocales()
  const [calendar] = useCalendars()
  const currentDate = useClockValue(formatIsoDate)

  return createDateFormatter({
    t,
    language,
    uses24HourClock: calendar.uses24hourClock ?? true,
    isMonthFirst: MONTH_FIRST_REGIONS.has(locale.regionCode),
    currentDate,
  })
}

/** The device's first day of the week, numbered from Sunday = 0. */
export function useFirstWeekday(): number {
  const [calendar] = useCalendars()
  return (calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY
}

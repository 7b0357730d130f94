import { useCalendars, useLocales } from "expo-localization"
import { useTranslation } from "react-i18next"

import { useLanguage } from "@/lib/i18n/useLanguage"

import { createDateFormatter, type DateFormatter } from "./dateFormatter"
import { useCurrentDate } from "./useCurrentDate"

const MONTH_FIRST_REGIONS = new Set<string | null>(["US", "CA", "PH"])

export function useDateFormatter(): DateFormatter {
  const { t } = useTranslation()
  const language = useLanguage()
  const [locale] = useLocales()
  const [calendar] = useCalendars()
  const currentDate = useCurrentDate()

  return createDateFormatter({
    t,
    language,
    uses24HourClock: calendar.uses24hourClock ?? true,
    isMonthFirst: MONTH_FIRST_REGIONS.has(locale.regionCode),
    currentDate,
  })
}

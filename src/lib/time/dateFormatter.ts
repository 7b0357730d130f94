import dayjs, { type Dayjs } from "dayjs"
import "dayjs/locale/de"
import "dayjs/locale/es"
import "dayjs/locale/fr"
import advancedFormat from "dayjs/plugin/advancedFormat"
import { memoize } from "es-toolkit/function/memoize"
import type { TFunction } from "i18next"

import type { Language } from "@/lib/i18n/languages"
import type { Translations } from "@/lib/i18n/locales/en"

import { formatIsoDate } from "./localTime"

dayjs.extend(advancedFormat)

/** A string is a local "YYYY-MM-DD" date or an ISO 8601 instant. */
type Time = Dayjs | Date | string
type DateStyle = keyof Translations["dates"]["dayFirst"]

type DateFormatterOptions = {
  t: TFunction
  language: Language
  uses24HourClock: boolean
  isMonthFirst: boolean
  /** The device's date, as "YYYY-MM-DD". */
  currentDate: string
}

export type DateFormatter = Pick<DateFormatterOptions, "currentDate"> & {
  formatDate(time: Time, style: DateStyle): string
  /** "08:12" or "8:12 AM". */
  formatTime(time: Time): string
  /** "Today", "Yesterday" or "Sun 3 Jan", and "3 Jan 2025" in another year. */
  formatRelativeDate(time: Time): string
  /** "Today, 08:12". */
  formatRelativeDateTime(time: Time): string
}

export function createDateFormatter(options: DateFormatterOptions): DateFormatter {
  const { t, language, uses24HourClock, isMonthFirst, currentDate } = options
  const currentYear = currentDate.slice(0, "YYYY".length)
  const previousDate = formatIsoDate(dayjs(currentDate).subtract(1, "day"))
  const getPattern = memoize((style: DateStyle): string =>
    t(`dates.${isMonthFirst ? "monthFirst" : "dayFirst"}.${style}`),
  )

  function formatDate(time: Time, style: DateStyle): string {
    return dayjs(time).locale(language).format(getPattern(style))
  }

  function formatTime(time: Time): string {
    const localTime = dayjs(time)
    if (uses24HourClock) return localTime.format("HH:mm")
    const meridiem = t(localTime.hour() < 12 ? "dates.meridiem.am" : "dates.meridiem.pm")
    return `${localTime.format("h:mm")} ${meridiem}`
  }

  function formatRelativeDate(time: Time): string {
    const date = formatIsoDate(dayjs(time))
    if (date === currentDate) return t("dates.today")
    if (date === previousDate) return t("dates.yesterday")
    const isCurrentYear = date.startsWith(currentYear)
    return formatDate(time, isCurrentYear ? "shortWeekdayDayMonth" : "shortDayMonthYear")
  }

  function formatRelativeDateTime(time: Time): string {
    return `${formatRelativeDate(time)}, ${formatTime(time)}`
  }

  return { currentDate, formatDate, formatTime, formatRelativeDate, formatRelativeDateTime }
}

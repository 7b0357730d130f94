import dayjs from "dayjs"
import { compact } from "es-toolkit/array/compact"
import { useTranslation } from "react-i18next"

import { formatFrequency } from "@/lib/statistics/labels"
import type { CardHistory } from "@/lib/statistics/types"
import { useCurrentDate } from "@/lib/time/useCurrentDate"
import { useDateFormatter } from "@/lib/time/useDateFormatter"

/** "Drawn 7 times, last on 19 January. Reversed once." */
export function useHistoryDescription(history: CardHistory): string {
  const { t } = useTranslation()
  const { formatDate } = useDateFormatter()
  const currentDate = useCurrentDate()
  const { drawCount, reversedCount, querentDrawCount, otherDeckDrawCount, lastDate } = history
  const range = history.hasDormantReadings ? "thirtyDays" : "allTime"

  function describeDraws(): string {
    if (lastDate === null) return querentDrawCount > 0 ? "" : t(`decks.card.notDrawn.${range}`)
    const isCurrentYear = dayjs(lastDate).isSame(currentDate, "year")
    const date = formatDate(lastDate, isCurrentYear ? "shortDayMonth" : "shortDayMonthYear")
    const lastDraw =
      lastDate === currentDate
        ? t("decks.card.lastDraw.today", { count: drawCount })
        : t("decks.card.lastDraw.onDate", { count: drawCount, date })
    const frequency = formatFrequency(drawCount, t)
    // A month's abbreviation may end with a full stop of its own.
    return t(`decks.card.drawn.${range}`, { frequency, lastDraw: lastDraw.replace(/\.$/, "") })
  }

  function describeCount(key: "reversed" | "otherDecks" | "forOthers", count: number): string {
    return count === 0 ? "" : t(`decks.card.${key}`, { frequency: formatFrequency(count, t) })
  }

  return compact([
    describeDraws(),
    describeCount("reversed", reversedCount),
    describeCount("otherDecks", otherDeckDrawCount),
    describeCount("forOthers", querentDrawCount),
  ]).join(" ")
}

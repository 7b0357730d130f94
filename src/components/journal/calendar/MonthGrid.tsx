import dayjs from "dayjs"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Text } from "@/components/ui/Text"
import {
  countLeadingColumns,
  getMonthOfDate,
  listMonthDates,
  listWeekdays,
} from "@/lib/journal/calendar/monthGrid"
import type { DaySummaries } from "@/lib/journal/calendar/types"
import { useContentWidth } from "@/lib/theme/layout"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"
import { useDateFormatter, useFirstWeekday } from "@/lib/time/useDateFormatter"

import { CELL_WIDTH_PERCENT, DayCell } from "./DayCell"

/** In points: seven 44 pt cells. A narrower grid extends into the screen's padding. */
const MIN_GRID_WIDTH = 308
const FACE_TO_GRID_WIDTH_RATIO = 0.086

type MonthGridProps = {
  /** The grid shows the month of this date. */
  selectedDate: string
  currentDate: string
  summaries: DaySummaries
  /** Without it, every day is disabled. */
  onSelectDate?: (date: string) => void
}

export function MonthGrid({ selectedDate, currentDate, summaries, onSelectDate }: MonthGridProps) {
  const { t } = useTranslation()
  const { formatDate } = useDateFormatter()
  const firstWeekday = useFirstWeekday()
  const contentWidth = useContentWidth()
  const month = getMonthOfDate(selectedDate)

  return (
    <View className={mergeClassNames("gap-px", contentWidth < MIN_GRID_WIDTH && "-mx-4")}>
      <View aria-hidden className="flex-row pb-1.5">
        {listWeekdays(firstWeekday).map(weekday => (
          <Text
            key={weekday}
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={1.5}
            className="flex-1 text-center"
          >
            {formatDate(dayjs(currentDate).day(weekday), "shortWeekday")}
          </Text>
        ))}
      </View>
      <View className="flex-row flex-wrap gap-y-px">
        <View
          style={{ width: `${countLeadingColumns(month, firstWeekday) * CELL_WIDTH_PERCENT}%` }}
        />
        {listMonthDates(month).map((date, index) => (
          <DayCell
            // Another month reuses the cell, and its number stays the same.
            key={index}
            date={date}
            dateLabel={formatDate(date, "weekdayDayMonth")}
            currentDate={currentDate}
            summary={summaries[date]}
            faceWidth={Math.round(contentWidth * FACE_TO_GRID_WIDTH_RATIO)}
            isSelected={date === selectedDate}
            onSelect={onSelectDate}
            t={t}
          />
        ))}
      </View>
    </View>
  )
}

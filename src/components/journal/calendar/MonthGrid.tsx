import dayjs from "dayjs"
import { View } from "react-native"

import { Text } from "@/components/ui/Text"
import { buildMonthGrid, getMonthOfDate, listWeekdays } from "@/lib/journal/calendar/monthGrid"
import type { DaySummaries } from "@/lib/journal/calendar/types"
import { useContentWidth } from "@/lib/theme/layout"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"
import { useDateFormatter, useFirstWeekday } from "@/lib/time/useDateFormatter"

import { DayCell } from "./DayCell"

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
  const { formatDate } = useDateFormatter()
  const firstWeekday = useFirstWeekday()
  const contentWidth = useContentWidth()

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
      {buildMonthGrid(getMonthOfDate(selectedDate), firstWeekday).map((week, rowIndex) => (
        <View key={rowIndex} className="flex-row">
          {week.map((date, columnIndex) =>
            date === null ? (
              <View key={columnIndex} className="w-1/7" />
            ) : (
              <DayCell
                key={columnIndex}
                date={date}
                dateLabel={formatDate(date, "weekdayDayMonth")}
                currentDate={currentDate}
                summary={summaries[date]}
                faceWidth={Math.round(contentWidth * FACE_TO_GRID_WIDTH_RATIO)}
                isSelected={date === selectedDate}
                onSelect={onSelectDate}
              />
            ),
          )}
        </View>
      ))}
    </View>
  )
}

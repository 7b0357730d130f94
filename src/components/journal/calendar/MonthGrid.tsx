import dayjs from "dayjs"
import { View } from "react-native"

import { Text } from "@/components/ui/Text"
import { buildMonthGrid, getMonthOfDate, listWeekdays } from "@/lib/journal/calendar/monthGrid"
import { useDateFormatter, useFirstWeekday } from "@/lib/time/useDateFormatter"

import { DayCell } from "./DayCell"

type MonthGridProps = {
  /** The grid shows the month of this date. */
  selectedDate: string
  currentDate: string
  getReadingCount: (date: string) => number
  /** Without it, every day is disabled. */
  onSelectDate?: (date: string) => void
}

export function MonthGrid({
  selectedDate,
  currentDate,
  getReadingCount,
  onSelectDate,
}: MonthGridProps) {
  const { formatDate } = useDateFormatter()
  const firstWeekday = useFirstWeekday()

  return (
    <View>
      <View aria-hidden className="flex-row py-1">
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
          {week.map((date, columnIndex) => (
            <View key={columnIndex} className="flex-1">
              {date !== null && (
                <DayCell
                  date={date}
                  dateLabel={formatDate(date, "weekdayDayMonth")}
                  currentDate={currentDate}
                  readingCount={getReadingCount(date)}
                  isSelected={date === selectedDate}
                  onSelect={onSelectDate}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  )
}

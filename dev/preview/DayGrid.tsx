import dayjs, { type Dayjs } from "dayjs"
import { Pressable, View } from "react-native"

import { IconButton } from "@/components/ui/IconButton"
import { Text } from "@/components/ui/Text"
import { useLanguage } from "@/lib/i18n/i18n"
import { ChevronLeft, ChevronRight } from "@/lib/theme/icons"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"
import { formatIsoDate } from "@/lib/time/localTime"

const CELL_COUNT = 6 * 7
const COLUMN_STYLE = { width: `${100 / 7}%` } as const

/** All dates are "YYYY-MM-DD". */
type DayGridProps = { date: string; min?: string; max?: string; onChange: (date: string) => void }

export function DayGrid({ date, min, max, onChange }: DayGridProps) {
  const selectedDay = dayjs(date).locale(useLanguage())
  const firstDay = selectedDay.startOf("month").startOf("week")
  const days = Array.from({ length: CELL_COUNT }, (_, index) => firstDay.add(index, "day"))

  function clampDay(day: Dayjs) {
    if (min && day.isBefore(min, "day")) return min
    if (max && day.isAfter(max, "day")) return max
    return formatIsoDate(day)
  }

  return (
    <View>
      <View className="flex-row items-center justify-between">
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          onPress={() => onChange(clampDay(selectedDay.subtract(1, "month")))}
        />
        <Text variant="subheading">{selectedDay.format("MMMM YYYY")}</Text>
        <IconButton
          icon={ChevronRight}
          label="Next month"
          onPress={() => onChange(clampDay(selectedDay.add(1, "month")))}
        />
      </View>
      <View className="flex-row flex-wrap">
        {days.slice(0, 7).map(day => (
          <Text
            key={day.day()}
            variant="caption"
            tone="muted"
            className="py-1 text-center"
            style={COLUMN_STYLE}
          >
            {day.format("dd")}
          </Text>
        ))}
        {days.map(day => {
          const cellDate = formatIsoDate(day)
          const isDisabled = clampDay(day) !== cellDate
          if (!day.isSame(selectedDay, "month")) return <View key={cellDate} style={COLUMN_STYLE} />
          return (
            <Pressable
              key={cellDate}
              role="button"
              disabled={isDisabled}
              onPress={() => onChange(cellDate)}
              style={[COLUMN_STYLE, { aspectRatio: 1 }]}
              className={mergeClassNames(
                "items-center justify-center rounded-full",
                cellDate === date && "bg-primary",
                isDisabled && "opacity-35",
              )}
            >
              <Text variant="label" tone={cellDate === date ? "onPrimary" : "default"}>
                {day.date()}
              </Text>
            </Pressable>
          )
        })}
      </View>
    </View>
  )
}

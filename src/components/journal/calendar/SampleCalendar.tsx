import dayjs from "dayjs"
import { View } from "react-native"

import { DecorativeCardFan } from "@/components/cards/DecorativeCardFan"
import { Text } from "@/components/ui/Text"
import { useCurrentDate } from "@/lib/time/useCurrentDate"
import { useDateFormatter } from "@/lib/time/useDateFormatter"
import { capitalizeText } from "@/lib/utils/text"

import { DayHeading } from "./DayHeading"
import { MonthGrid } from "./MonthGrid"

// The user's own dots would reveal dormant readings.
const SAMPLE_DAYS = new Set([1, 3, 4, 6, 8, 11, 12, 15, 17, 18, 20, 23, 25, 26, 28])

export function SampleCalendar() {
  const { formatDate } = useDateFormatter()
  const currentDate = useCurrentDate()

  return (
    <View className="p-4">
      <Text variant="heading" className="pb-2 text-center">
        {capitalizeText(formatDate(currentDate, "monthYear"))}
      </Text>
      <MonthGrid
        selectedDate={currentDate}
        currentDate={currentDate}
        getReadingCount={date => (SAMPLE_DAYS.has(dayjs(date).date()) ? 1 : 0)}
      />
      <DayHeading date={currentDate} />
      <View className="flex-row items-center gap-4 rounded-surface bg-surface-muted p-3">
        <DecorativeCardFan cardWidth={36} />
        <View className="flex-1 gap-2.5 opacity-40">
          <View className="h-2 w-2/5 rounded-full bg-foreground-muted" />
          <View className="h-3 w-11/12 rounded-full bg-foreground" />
          <View className="h-2 w-3/4 rounded-full bg-foreground-muted" />
        </View>
      </View>
    </View>
  )
}

import type { ReactNode } from "react"
import { View } from "react-native"

import { MoonCaption } from "@/components/time/MoonCaption"
import { Text } from "@/components/ui/Text"
import { useIsStacked } from "@/lib/theme/layout"
import { getMoonPhase } from "@/lib/time/moonPhase"
import { useDateFormatter } from "@/lib/time/useDateFormatter"
import { capitalizeText } from "@/lib/utils/text"

/** In points at font scale 1. A narrower heading abbreviates the date. */
const MIN_LONG_DATE_WIDTH = 340

type DayHeadingProps = { date: string; actions: ReactNode }

export function DayHeading({ date, actions }: DayHeadingProps) {
  const { formatDate } = useDateFormatter()
  const dateStyle = useIsStacked(MIN_LONG_DATE_WIDTH) ? "shortWeekdayDayMonth" : "weekdayDayMonth"

  return (
    <View className="flex-row items-center gap-2 py-3">
      <View className="flex-1">
        <Text variant="heading" isHeading>
          {capitalizeText(formatDate(date, dateStyle))}
        </Text>
        <MoonCaption phase={getMoonPhase(date)} />
      </View>
      {actions}
    </View>
  )
}

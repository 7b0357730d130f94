import dayjs from "dayjs"
import { View } from "react-native"

import { Text } from "@/components/ui/Text"
import { listWeekdays } from "@/lib/journal/calendar/monthGrid"
import type { Pace } from "@/lib/records/schemas/profile"
import { REMINDER_WEEKDAYS } from "@/lib/reminders/schedule"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"
import { useNow } from "@/lib/time/useClockValue"
import { useDateFormatter, useFirstWeekday } from "@/lib/time/useDateFormatter"

const VARIANTS = {
  selected: { frame: "border-primary bg-primary", tone: "onPrimary" },
  unselected: { frame: "border-accent bg-surface-muted", tone: "accent" },
  noReminder: { frame: "border-transparent", tone: "muted" },
} as const

type PaceWeekdaysProps = { pace: Pace; isSelected: boolean }

export function PaceWeekdays({ pace, isSelected }: PaceWeekdaysProps) {
  const { formatDate } = useDateFormatter()
  const firstWeekday = useFirstWeekday()
  const now = useNow()
  const reminderVariant = isSelected ? VARIANTS.selected : VARIANTS.unselected

  return (
    <View className="max-w-80 flex-row justify-between pt-3">
      {listWeekdays(firstWeekday).map(weekday => {
        const hasReminder = REMINDER_WEEKDAYS[pace].includes(weekday)
        const { frame, tone } = hasReminder ? reminderVariant : VARIANTS.noReminder
        return (
          <View
            key={weekday}
            className={mergeClassNames(
              "size-8 items-center justify-center rounded-full border",
              frame,
            )}
          >
            <Text variant="caption" tone={tone} allowFontScaling={false}>
              {formatDate(dayjs(now).day(weekday), "shortWeekday")}
            </Text>
          </View>
        )
      })}
    </View>
  )
}

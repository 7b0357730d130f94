import dayjs from "dayjs"
import { View } from "react-native"

import { Text } from "@/components/ui/Text"
import { listWeekdays } from "@/lib/calendar/monthGrid"
import { useFirstWeekday } from "@/lib/calendar/useFirstWeekday"
import type { Pace } from "@/lib/profile/schema"
import { REMINDER_WEEKDAYS } from "@/lib/reminders/weekdays"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"
import { useDateFormatter } from "@/lib/time/useDateFormatter"
import { useNow } from "@/lib/time/useNow"

type PaceWeekdaysProps = { pace: Pace }

export function PaceWeekdays({ pace }: PaceWeekdaysProps) {
  const { formatDate } = useDateFormatter()
  const firstWeekday = useFirstWeekday()
  const now = useNow()

  return (
    <View className="max-w-80 flex-row justify-between">
      {listWeekdays(firstWeekday).map(weekday => {
        const hasReminder = REMINDER_WEEKDAYS[pace].includes(weekday)
        return (
          <View
            key={weekday}
            className={mergeClassNames(
              "size-8 items-center justify-center rounded-full border",
              hasReminder ? "border-primary bg-primary" : "border-border",
            )}
          >
            <Text
              variant="caption"
              tone={hasReminder ? "onPrimary" : "muted"}
              allowFontScaling={false}
            >
              {formatDate(dayjs(now).day(weekday), "shortWeekday")}
            </Text>
          </View>
        )
      })}
    </View>
  )
}

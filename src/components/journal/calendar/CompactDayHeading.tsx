import type { ReactNode } from "react"
import { View } from "react-native"

import { MoonCaption } from "@/components/time/MoonCaption"
import { Text } from "@/components/ui/Text"
import { getMoonPhase } from "@/lib/time/moonPhase"
import { useDateFormatter } from "@/lib/time/useDateFormatter"
import { capitalizeText } from "@/lib/utils/text"

type CompactDayHeadingProps = { date: string; actions: ReactNode }

export function CompactDayHeading({ date, actions }: CompactDayHeadingProps) {
  const { formatDate } = useDateFormatter()

  return (
    <View className="flex-row items-center gap-2 py-3">
      <View className="flex-1">
        <Text variant="heading" isHeading>
          {capitalizeText(formatDate(date, "shortWeekdayDayMonth"))}
        </Text>
        <MoonCaption phase={getMoonPhase(date)} />
      </View>
      {actions}
    </View>
  )
}

import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { MoonIcon } from "@/components/moon/MoonIcon"
import { Text } from "@/components/ui/Text"
import { getMoonPhase } from "@/lib/moon/moonPhase"
import { joinLabels } from "@/lib/readings/labels"
import { capitalizeText } from "@/lib/text/capitalize"

type MoonCaptionProps = { date: Date; dateLabel: string }

export function MoonCaption({ date, dateLabel }: MoonCaptionProps) {
  const { t } = useTranslation()
  const phase = getMoonPhase(date)

  return (
    <View className="flex-row items-center gap-1.5">
      <MoonIcon phase={phase} />
      <Text variant="caption" tone="muted" className="shrink">
        {capitalizeText(joinLabels([dateLabel, t(`moon.${phase}`)]))}
      </Text>
    </View>
  )
}

import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Text } from "@/components/ui/Text"
import type { MoonPhaseName } from "@/lib/time/moonPhase"
import { capitalizeText, joinLabels } from "@/lib/utils/text"

import { MoonIcon } from "./MoonIcon"

type MoonCaptionProps = { phase: MoonPhaseName; dateLabel?: string }

export function MoonCaption({ phase, dateLabel = "" }: MoonCaptionProps) {
  const { t } = useTranslation()

  return (
    <View className="flex-row items-center gap-1.5">
      <MoonIcon phase={phase} />
      <Text variant="caption" tone="muted" className="shrink">
        {capitalizeText(joinLabels([dateLabel, t(`moon.${phase}`)]))}
      </Text>
    </View>
  )
}

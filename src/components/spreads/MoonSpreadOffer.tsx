import { useNavigation } from "@react-navigation/native"
import dayjs from "dayjs"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { MoonIcon } from "@/components/time/MoonIcon"
import { Icon } from "@/components/ui/Icon"
import { Surface } from "@/components/ui/Surface"
import { Text } from "@/components/ui/Text"
import type { Reading } from "@/lib/records/types"
import { createPreset } from "@/lib/spreads/presets"
import { ChevronRight } from "@/lib/theme/icons"
import { formatRecordedDate } from "@/lib/time/localTime"
import { findMoonEvent } from "@/lib/time/moonPhase"
import { useCurrentDate } from "@/lib/time/useCurrentDate"

type MoonSpreadOfferProps = { latestReadings: Reading[] }

/** Shown on the day of a new or full moon, until a reading of that day uses its spread. */
export function MoonSpreadOffer({ latestReadings }: MoonSpreadOfferProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const currentDate = useCurrentDate()
  const event = findMoonEvent(currentDate)
  if (!event) return null

  const spread = createPreset(`${event}Moon`, dayjs(currentDate), t)
  const isUsed = latestReadings.some(
    ({ content }) =>
      content.customTypeLabel === spread.customTypeLabel &&
      formatRecordedDate(content) === currentDate,
  )
  if (isUsed) return null

  return (
    <Surface
      onPress={() => navigation.navigate("ReadingEditor", { spread })}
      className="flex-row items-center gap-3.5"
    >
      <MoonIcon phase={event} size={36} />
      <View className="flex-1">
        <Text variant="subheading">{t(`spreads.moonOffer.${event}.title`)}</Text>
        <Text variant="bodySmall" tone="muted">
          {t(`spreads.moonOffer.${event}.body`)}
        </Text>
      </View>
      <Icon icon={ChevronRight} tone="muted" size={18} />
    </Surface>
  )
}

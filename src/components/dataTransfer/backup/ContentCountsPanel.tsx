import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { DecorativeCardFan } from "@/components/cards/CardFan"
import { HeroPanel } from "@/components/ui/HeroPanel"
import { Text } from "@/components/ui/Text"
import type { ContentCounts } from "@/lib/dataTransfer/backup/contentCounts"
import { useIsShortScreen } from "@/lib/theme/layout"

const COUNT_KEYS = [
  "readingCount",
  "deckCount",
  "deckCardCount",
  "spreadCount",
  "photoCount",
] as const

type ContentCountsPanelProps = { counts: ContentCounts }

export function ContentCountsPanel({ counts }: ContentCountsPanelProps) {
  const { t, i18n } = useTranslation()
  const isShortScreen = useIsShortScreen()
  const nonZeroKeys = COUNT_KEYS.filter(key => counts[key] > 0)
  const items = (nonZeroKeys.length > 0 ? nonZeroKeys : [COUNT_KEYS[0]]).map(key => ({
    key,
    count: counts[key].toLocaleString(i18n.language),
    unit: t(`exporting.units.${key}`, { count: counts[key] }),
  }))

  return (
    <HeroPanel className="w-full max-w-100 items-center gap-3">
      {!isShortScreen && <DecorativeCardFan cardWidth={58} />}
      <View className="w-full flex-row flex-wrap gap-2">
        {items.map(({ key, count, unit }) => (
          <View
            key={key}
            accessible
            role="group"
            aria-label={`${count} ${unit}`}
            className="min-w-12 grow items-center"
          >
            <Text variant="title" tone="onHero">
              {count}
            </Text>
            <Text variant="caption" tone="onHeroMuted">
              {unit}
            </Text>
          </View>
        ))}
      </View>
    </HeroPanel>
  )
}

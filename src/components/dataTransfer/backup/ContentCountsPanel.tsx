import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { DecorativeCardFan } from "@/components/cards/DecorativeCardFan"
import { HeroPanel } from "@/components/ui/HeroPanel"
import { Text } from "@/components/ui/Text"
import type { ContentCounts } from "@/lib/dataTransfer/backup/contentCounts"
import { useIsShortScreen } from "@/lib/theme/layout"

const COUNT_KEYS = ["readingCount", "deckCount", "photoCount"] as const

type ContentCountsPanelProps = { counts: ContentCounts }

export function ContentCountsPanel({ counts }: ContentCountsPanelProps) {
  const { t, i18n } = useTranslation()
  const isShortScreen = useIsShortScreen()

  return (
    <HeroPanel className="w-full max-w-100 items-center gap-3">
      {!isShortScreen && <DecorativeCardFan cardWidth={58} />}
      <View className="w-full flex-row flex-wrap gap-2">
        {COUNT_KEYS.map(key => (
          <View
            key={key}
            accessible
            role="group"
            aria-label={t(`common.counts.${key}`, { count: counts[key] })}
            className="min-w-18 grow items-center"
          >
            <Text variant="title" tone="onHero">
              {counts[key].toLocaleString(i18n.language)}
            </Text>
            <Text variant="caption" tone="onHeroMuted">
              {t(`exporting.units.${key}`, { count: counts[key] })}
            </Text>
          </View>
        ))}
      </View>
    </HeroPanel>
  )
}

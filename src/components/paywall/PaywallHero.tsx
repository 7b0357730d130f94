import { useTranslation } from "react-i18next"
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context"

import { DecorativeCardFan } from "@/components/cards/DecorativeCardFan"
import { HeroPanel } from "@/components/ui/HeroPanel"
import { Text } from "@/components/ui/Text"
import { SCREEN_PADDING } from "@/lib/theme/layout"

/** Of the screen's height, so that a short screen keeps its space for the plans. */
const CARD_WIDTH_FRACTION = 0.11

export function PaywallHero() {
  const { t } = useTranslation()
  const { top } = useSafeAreaInsets()
  const { height } = useSafeAreaFrame()

  return (
    <HeroPanel
      className="items-center gap-4 rounded-t-none"
      style={{ paddingTop: top + SCREEN_PADDING }}
    >
      <DecorativeCardFan cardWidth={Math.round(height * CARD_WIDTH_FRACTION)} />
      <Text variant="title" tone="onHero" isHeading className="text-center">
        {t("billing.paywall.title")}
      </Text>
    </HeroPanel>
  )
}

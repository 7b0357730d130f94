import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { DecorativeCardFan } from "@/components/cards/CardFan"
import { HeroPanel } from "@/components/ui/HeroPanel"
import { Text } from "@/components/ui/Text"
import { SCREEN_PADDING, useEffectiveHeight } from "@/lib/theme/layout"

/** In points: the height that the title, the benefits, the plans and the renewal terms need. */
const RESERVED_HEIGHT = 580
const CARD_WIDTH_RATIO = 1 / 3
const MIN_CARD_WIDTH = 40
const MAX_CARD_WIDTH = 180

export function PaywallHero() {
  const { t } = useTranslation()
  const { top } = useSafeAreaInsets()
  const freeHeight = useEffectiveHeight() - RESERVED_HEIGHT
  const cardWidth = Math.min(Math.round(freeHeight * CARD_WIDTH_RATIO), MAX_CARD_WIDTH)

  return (
    <HeroPanel
      className="items-center gap-3 rounded-t-none"
      style={{ paddingTop: top + SCREEN_PADDING }}
    >
      {cardWidth >= MIN_CARD_WIDTH && <DecorativeCardFan cardWidth={cardWidth} />}
      <View className="gap-1">
        <Text variant="overline" tone="gold" className="px-8 text-center">
          {t("billing.paywall.productName")}
        </Text>
        <Text variant="title" tone="onHero" isHeading className="text-center">
          {t("billing.paywall.title")}
        </Text>
      </View>
    </HeroPanel>
  )
}

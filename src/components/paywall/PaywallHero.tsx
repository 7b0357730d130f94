import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { DecorativeCardFan } from "@/components/cards/DecorativeCardFan"
import { HeroPanel } from "@/components/ui/HeroPanel"
import { Text } from "@/components/ui/Text"
import { SCREEN_PADDING, useIsShortScreen } from "@/lib/theme/layout"

export function PaywallHero() {
  const { t } = useTranslation()
  const { top } = useSafeAreaInsets()
  const isShortScreen = useIsShortScreen()

  return (
    <HeroPanel
      className="items-center gap-3 rounded-t-none"
      style={{ paddingTop: top + SCREEN_PADDING }}
    >
      {/* On a short screen, the fan would push the renewal terms out of the viewport. */}
      {!isShortScreen && <DecorativeCardFan cardWidth={84} />}
      <View className="gap-1">
        <Text variant="overline" tone="gold" className="text-center">
          {t("billing.paywall.productName")}
        </Text>
        <Text variant="title" tone="onHero" isHeading className="text-center">
          {t("billing.paywall.title")}
        </Text>
      </View>
    </HeroPanel>
  )
}

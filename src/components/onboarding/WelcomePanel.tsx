import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { CardFace } from "@/components/cards/CardFace"
import { DecorativeCardFan } from "@/components/cards/CardFan"
import { HeroPanel } from "@/components/ui/HeroPanel"
import { Text } from "@/components/ui/Text"
import { useContentWidth, useIsShortScreen } from "@/lib/theme/layout"

/** Relative to the content width. */
const FAN_CARD_WIDTH_RATIO = 0.32

export function WelcomePanel() {
  const { t } = useTranslation()
  const isShortScreen = useIsShortScreen()
  const contentWidth = useContentWidth()
  const textClassName = isShortScreen ? undefined : "text-center"
  const greeting = (
    <View className="shrink gap-1">
      <Text variant={isShortScreen ? "heading" : "title"} tone="onHero" className={textClassName}>
        {t("onboarding.welcome.title")}
      </Text>
      <Text variant="bodySmall" tone="onHeroMuted" className={textClassName}>
        {t("onboarding.welcome.body")}
      </Text>
    </View>
  )

  // The fan would push the pen name field out of the viewport.
  if (isShortScreen) {
    return (
      <HeroPanel className="flex-row items-center gap-4 p-3.5">
        <CardFace name="" cardKey="the_moon" width={68} />
        {greeting}
      </HeroPanel>
    )
  }

  return (
    <HeroPanel className="mb-2 grow items-center justify-center gap-6">
      <DecorativeCardFan cardWidth={Math.round(contentWidth * FAN_CARD_WIDTH_RATIO)} />
      {greeting}
    </HeroPanel>
  )
}

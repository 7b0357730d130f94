import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { DecorativeCardFan } from "@/components/cards/DecorativeCardFan"
import { HeroPanel } from "@/components/ui/HeroPanel"
import { Text } from "@/components/ui/Text"
import { useIsShortScreen } from "@/lib/theme/layout"

export function WelcomePanel() {
  const { t } = useTranslation()
  const isShortScreen = useIsShortScreen()

  return (
    <HeroPanel className="mb-2 grow items-center justify-center gap-6">
      {/* On a short screen, the cards would push the pen name field out of view. */}
      {!isShortScreen && <DecorativeCardFan cardWidth={104} />}
      <View className="gap-1">
        <Text variant="title" tone="onHero" className="text-center">
          {t("onboarding.welcome.title")}
        </Text>
        <Text variant="bodySmall" tone="onHeroMuted" className="text-center">
          {t("onboarding.welcome.body")}
        </Text>
      </View>
    </HeroPanel>
  )
}

import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useSafeAreaFrame } from "react-native-safe-area-context"

import { DecorativeCardFan } from "@/components/cards/DecorativeCardFan"
import { HeroPanel } from "@/components/ui/HeroPanel"
import { Text } from "@/components/ui/Text"

/** In points. On a shorter screen, the cards would push the pen name field out of view. */
const MIN_HEIGHT_FOR_CARDS = 740

export function WelcomePanel() {
  const { t } = useTranslation()
  const { height } = useSafeAreaFrame()

  return (
    <HeroPanel className="mb-2 grow items-center justify-center gap-6">
      {height >= MIN_HEIGHT_FOR_CARDS && <DecorativeCardFan cardWidth={104} />}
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

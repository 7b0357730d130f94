import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { DecorativeCardFan } from "@/components/cards/CardFan"
import { HeroPanel } from "@/components/ui/HeroPanel"
import { Text } from "@/components/ui/Text"
import { useIsShortScreen } from "@/lib/theme/layout"

export function SignInHero() {
  const { t } = useTranslation()
  const isShortScreen = useIsShortScreen()

  // The panel would push the address field out of view.
  if (isShortScreen) {
    return (
      <Text tone="muted" className="text-center">
        {t("account.signIn.body")}
      </Text>
    )
  }

  return (
    <HeroPanel className="max-h-140 grow items-center justify-center gap-4">
      <DecorativeCardFan cardWidth={76} />
      <View className="gap-1.5">
        <Text variant="title" tone="onHero" isHeading className="text-center">
          {t("account.signIn.title")}
        </Text>
        <Text variant="bodySmall" tone="onHeroMuted" className="max-w-80 text-center">
          {t("account.signIn.body")}
        </Text>
      </View>
    </HeroPanel>
  )
}

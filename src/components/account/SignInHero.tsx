import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"

import { DecorativeCardFan } from "@/components/cards/DecorativeCardFan"
import { HeroPanel } from "@/components/ui/HeroPanel"
import { Text } from "@/components/ui/Text"

/** In points. On a shorter screen the illustration would push the form out of view. */
const MIN_ILLUSTRATED_HEIGHT = 760

export function SignInHero() {
  const { t } = useTranslation()
  const { height } = useWindowDimensions()

  return (
    <HeroPanel className="max-h-110 grow items-center justify-center gap-4">
      {height >= MIN_ILLUSTRATED_HEIGHT && <DecorativeCardFan cardWidth={76} />}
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

import { useEffect, useEffectEvent } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { DecorativeCardFan } from "@/components/cards/CardFan"
import { Button } from "@/components/ui/Button"
import { Text } from "@/components/ui/Text"
import { DarkThemeProvider } from "@/components/ui/themeProviders"
import { useAuthenticateOwner } from "@/lib/settings/appLock/queries"
import { LockKeyholeOpen } from "@/lib/theme/icons"
import { useScaledWidth } from "@/lib/theme/layout"

/** In points, at font scale 1. */
const TEXT_WIDTH = 320

type UnlockPromptProps = { onUnlock: () => void }

export function UnlockPrompt({ onUnlock }: UnlockPromptProps) {
  const { t } = useTranslation()
  const { top, bottom } = useSafeAreaInsets()
  const textWidth = useScaledWidth(TEXT_WIDTH)
  const authentication = useAuthenticateOwner(onUnlock)

  function requestUnlock() {
    if (!authentication.isPending) authentication.mutate(t("appLock.unlockPrompt"))
  }

  const requestFirstUnlock = useEffectEvent(requestUnlock)
  useEffect(() => requestFirstUnlock(), [])

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={{ marginTop: top, marginBottom: bottom }}
      contentContainerClassName="w-full max-w-110 grow gap-6 self-center p-5"
    >
      <View className="grow items-center justify-center gap-8">
        <DecorativeCardFan cardWidth={80} />
        <View className="max-w-full gap-3" style={{ width: textWidth }}>
          <Text variant="display" tone="onHero" isHeading className="text-center">
            {t("appLock.title")}
          </Text>
          <Text tone="onHeroMuted" className="px-8 text-center">
            {t(authentication.isError ? "appLock.promptFailed" : "appLock.body")}
          </Text>
        </View>
      </View>
      {/* The panel is dark in both themes, and the light theme's button would fade into it. */}
      <DarkThemeProvider>
        <Button label={t("appLock.unlock")} icon={LockKeyholeOpen} onPress={requestUnlock} />
      </DarkThemeProvider>
    </ScrollView>
  )
}

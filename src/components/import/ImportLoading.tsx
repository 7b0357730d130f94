import { useTranslation } from "react-i18next"
import Animated, { FadeIn } from "react-native-reanimated"

import { Screen } from "@/components/ui/Screen"
import { Spinner } from "@/components/ui/Spinner"

import { ImportHeader } from "./ImportHeader"

/** A small file is parsed before the spinner appears. */
const SPINNER_DELAY_MS = 300

export function ImportLoading() {
  const { t } = useTranslation()
  return (
    <Screen header={<ImportHeader />} className="items-center justify-center">
      <Animated.View entering={FadeIn.delay(SPINNER_DELAY_MS)}>
        <Spinner size="large" label={t("importing.loading")} />
      </Animated.View>
    </Screen>
  )
}

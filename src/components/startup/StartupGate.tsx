import { useFonts } from "expo-font"
import * as SplashScreen from "expo-splash-screen"
import { useEffect, type ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { ShareLogButton } from "@/components/logging/ShareLog"
import { ErrorState } from "@/components/ui/ErrorState"
import { Screen } from "@/components/ui/Screen"
import { ScrollScreen } from "@/components/ui/ScrollScreen"
import { useStoredState } from "@/lib/startup/queries"
import { FONT_ASSETS } from "@/lib/theme/fonts"

import { JournalProvider } from "./JournalProvider"

void SplashScreen.preventAutoHideAsync()

type StartupGateProps = { children: ReactNode }

/** Keeps the splash screen up until the fonts and the stored state have loaded. */
export function StartupGate({ children }: StartupGateProps) {
  const { t } = useTranslation()
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS)
  const { data: database, isPending, refetch } = useStoredState()
  // If the fonts fail to load, the journal still opens, in the system font.
  const isLoading = isPending || (!areFontsLoaded && !fontError)

  useEffect(() => {
    if (!isLoading) SplashScreen.hide()
  }, [isLoading])

  if (isLoading) return <Screen />
  if (!database) {
    return (
      <ScrollScreen>
        <ErrorState
          title={t("startup.openFailed.title")}
          body={t("startup.openFailed.body")}
          onRetry={refetch}
        >
          <ShareLogButton />
        </ErrorState>
      </ScrollScreen>
    )
  }
  return <JournalProvider database={database}>{children}</JournalProvider>
}

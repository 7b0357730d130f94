import { StatusBar } from "expo-status-bar"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { BackHandler } from "react-native"

import { HeroPanel } from "@/components/ui/HeroPanel"
import { Overlay } from "@/components/ui/Overlay"

type LockOverlayProps = { children: ReactNode }

/** An opaque layer above every screen, sheet and dialog that is open. */
export function LockOverlay({ children }: LockOverlayProps) {
  const { t } = useTranslation()

  return (
    <Overlay label={t("appLock.title")} onClose={() => BackHandler.exitApp()}>
      <HeroPanel className="flex-1 rounded-none p-0">
        <StatusBar style="light" />
        {children}
      </HeroPanel>
    </Overlay>
  )
}

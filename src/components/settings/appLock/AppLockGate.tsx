import { useEffect, useState, type ReactNode } from "react"
import { View } from "react-native"

import { IsOverlayBlockedContext } from "@/components/ui/Overlay"
import { ServicesContext, useServices } from "@/lib/services"
import { createSystemUiTracker } from "@/lib/settings/appLock/systemUiTracker"
import { useAppLock } from "@/lib/settings/appLock/useAppLock"

import { LockOverlay } from "./LockOverlay"
import { UnlockPrompt } from "./UnlockPrompt"

type AppLockGateProps = { children: ReactNode }

/** After the first unlock, `children` stay mounted under the lock, so they keep their state. */
export function AppLockGate({ children }: AppLockGateProps) {
  const services = useServices()
  const [systemUi] = useState(() => createSystemUiTracker(services))
  const { lockState, unlockApp } = useAppLock(systemUi.isSystemUiOpen)
  const isContentHidden = lockState !== "unlocked"

  // Both platforms stack overlays and system screens in the order in which they open, so one that
  // opened after the lock screen would show journal content above it.
  useEffect(() => {
    if (isContentHidden) return systemUi.blockSystemUi()
  }, [isContentHidden, systemUi])

  return (
    <ServicesContext value={systemUi.trackedServices}>
      <IsOverlayBlockedContext value={isContentHidden}>
        <View className="flex-1" aria-hidden={isContentHidden} collapsable={false}>
          {lockState !== "lockedAtStart" && children}
        </View>
      </IsOverlayBlockedContext>
      {isContentHidden && (
        <LockOverlay>
          {lockState !== "covered" && <UnlockPrompt onUnlock={unlockApp} />}
        </LockOverlay>
      )}
    </ServicesContext>
  )
}

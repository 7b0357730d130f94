import { useState, type ReactNode } from "react"
import { View } from "react-native"

import { createSystemUiTracker } from "@/lib/appLock/systemUiTracker"
import { useAppLock } from "@/lib/appLock/useAppLock"
import { ServicesContext, useServices } from "@/lib/services"

import { LockOverlay } from "./LockOverlay"
import { UnlockPrompt } from "./UnlockPrompt"

type AppLockGateProps = { children: ReactNode }

/** After the first unlock, `children` stay mounted under the lock, so they keep their state. */
export function AppLockGate({ children }: AppLockGateProps) {
  const services = useServices()
  const [{ trackedServices, isSystemUiOpen }] = useState(() => createSystemUiTracker(services))
  const { lockState, unlockApp } = useAppLock(isSystemUiOpen)

  return (
    <ServicesContext value={trackedServices}>
      <View className="flex-1" aria-hidden={lockState !== "unlocked"} collapsable={false}>
        {lockState !== "lockedAtStart" && children}
      </View>
      {lockState !== "unlocked" && (
        <LockOverlay>
          {lockState !== "covered" && <UnlockPrompt onUnlock={unlockApp} />}
        </LockOverlay>
      )}
    </ServicesContext>
  )
}

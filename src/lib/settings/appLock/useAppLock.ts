import { useEffect, useEffectEvent, useRef, useState } from "react"
import { AppState, Platform, type AppStateStatus } from "react-native"

import { useServices } from "@/lib/services"
import { dismissKeyboard } from "@/lib/utils/dismissKeyboard"

import { useSettingsStore } from "../store"
import { hasLockTimeoutElapsed, type BackgroundPeriod } from "./timeout"

/** "covered" hides the content in the background, until the timeout is checked on foreground. */
type LockState = "lockedAtStart" | "unlocked" | "covered" | "locked"

type AppLock = { lockState: LockState; unlockApp: () => void }

export function useAppLock(isSystemUiOpen: () => boolean): AppLock {
  const { clock, deviceAuthentication } = useServices()
  const isEnabled = useSettingsStore(settings => settings.isAppLockEnabled)
  const [lockState, setLockState] = useState<LockState>(isEnabled ? "lockedAtStart" : "unlocked")
  const backgroundPeriodRef = useRef<BackgroundPeriod | null>(null)

  const handleAppStateChange = useEffectEvent((appState: AppStateStatus) => {
    const backgroundPeriod = backgroundPeriodRef.current
    if (appState === "background" && isEnabled && lockState === "unlocked") {
      // Android reports "background" while a system screen is open. iOS does only if the user leaves.
      const isCausedBySystemUi = Platform.OS !== "ios" && isSystemUiOpen()
      backgroundPeriodRef.current ??= { startedAt: clock.getNow(), isCausedBySystemUi }
      // The app stays visible behind a share sheet or a permission prompt.
      if (!isCausedBySystemUi) setLockState("covered")
    } else if (appState === "active" && backgroundPeriod) {
      backgroundPeriodRef.current = null
      const shouldLock = isEnabled && hasLockTimeoutElapsed(backgroundPeriod, clock.getNow())
      // The keyboard would stay above the lock screen and type into the hidden field.
      if (shouldLock) dismissKeyboard()
      setLockState(shouldLock ? "locked" : "unlocked")
    }
  })

  useEffect(() => {
    const subscription = AppState.addEventListener("change", appState =>
      handleAppStateChange(appState),
    )
    return () => subscription.remove()
  }, [])

  useEffect(() => {
    if (!isEnabled) return
    void deviceAuthentication.setAppSwitcherProtection(true)
    return () => void deviceAuthentication.setAppSwitcherProtection(false)
  }, [deviceAuthentication, isEnabled])

  return { lockState, unlockApp: () => setLockState("unlocked") }
}

import { act, screen, waitFor } from "@testing-library/react-native"

import { updateSettings } from "@/lib/settings/store"

import { changeAppState } from "./appState"
import { createTestDevice, pressButton, type TestDevice } from "./renderApp"

export const LOCK_TITLE = "Your journal is locked"

/** The device rejects every unlock prompt, except the one in `unlockApp`. */
export async function createLockedDevice(): Promise<TestDevice> {
  const device = await createTestDevice()
  await updateSettings(device.services.keyValueStorage, { isAppLockEnabled: true })
  device.services.deviceAuthentication.setRejecting(true)
  return device
}

export async function unlockApp({ services }: TestDevice): Promise<void> {
  await screen.findByText(LOCK_TITLE)
  services.deviceAuthentication.setRejecting(false)
  await pressButton("Unlock journal")
  await waitFor(() => expect(screen.queryByText(LOCK_TITLE)).toBeNull())
  services.deviceAuthentication.setRejecting(true)
}

export async function simulateBackgroundPeriod(
  { services }: TestDevice,
  seconds: number,
): Promise<void> {
  await changeAppState("background")
  await act(() => services.clock.advanceTime(seconds * 1000))
  await changeAppState("active")
}

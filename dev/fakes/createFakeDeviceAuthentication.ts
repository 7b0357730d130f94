import type { DeviceAuthentication } from "@/lib/services"

export interface FakeDeviceAuthentication extends DeviceAuthentication {
  /** False simulates a device with neither biometrics nor a passcode. */
  setAvailable(isAvailable: boolean): void
  /** Makes every prompt fail, as when the user cancels it. */
  setRejecting(isRejecting: boolean): void
  getPromptCount(): number
  isAppSwitcherProtected(): boolean
}

export function createFakeDeviceAuthentication(): FakeDeviceAuthentication {
  const state = { isAvailable: true, isRejecting: false, isProtected: false, promptCount: 0 }

  return {
    isAvailable: async () => state.isAvailable,
    async authenticateUser() {
      state.promptCount += 1
      return state.isAvailable && !state.isRejecting
    },
    async setAppSwitcherProtection(isEnabled) {
      state.isProtected = isEnabled
    },
    setAvailable(isAvailable) {
      state.isAvailable = isAvailable
    },
    setRejecting(isRejecting) {
      state.isRejecting = isRejecting
    },
    getPromptCount: () => state.promptCount,
    isAppSwitcherProtected: () => state.isProtected,
  }
}

import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication"
import * as ScreenCapture from "expo-screen-capture"
import { Platform } from "react-native"

import type { DeviceAuthentication } from "@/lib/services"

const MAX_BLUR_INTENSITY = 1

export const deviceAuthentication: DeviceAuthentication = {
  // isEnrolledAsync would be false on a device that has only a passcode.
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  async authenticateUser(promptMessage) {
    const result = await authenticateAsync({ promptMessage, requireConfirmation: false })
    return result.success
  },
  setAppSwitcherProtection: Platform.OS === "ios" ? setAppSwitcherBlur : setSecureWindowFlag,
}

function setAppSwitcherBlur(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : ScreenCapture.disableAppSwitcherProtectionAsync()
}

// FLAG_SECURE blanks the app's preview in the app switcher, and also blocks screenshots.
function setSecureWindowFlag(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? ScreenCapture.preventScreenCaptureAsync()
    : ScreenCapture.allowScreenCaptureAsync()
}

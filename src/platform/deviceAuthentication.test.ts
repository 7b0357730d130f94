import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication"
import * as ScreenCapture from "expo-screen-capture"
import { Platform } from "react-native"

import { deviceAuthentication } from "./deviceAuthentication"

jest.mock("expo-local-authentication")
jest.mock("expo-screen-capture")

it.each([
  ["no passcode", SecurityLevel.NONE, false],
  ["only a passcode", SecurityLevel.SECRET, true],
  ["biometrics", SecurityLevel.BIOMETRIC_STRONG, true],
])("reports the availability on a device with %s", async (_description, level, expected) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level)

  expect(await deviceAuthentication.isAvailable()).toBe(expected)
})

it.each([
  [{ success: true }, true],
  [{ success: false, error: "user_cancel" }, false],
] as const)("maps the prompt result %j to %s", async (result, expected) => {
  jest.mocked(authenticateAsync).mockResolvedValue(result)

  expect(await deviceAuthentication.authenticateUser("Unlock")).toBe(expected)
})

it.each([
  [true, ScreenCapture.enableAppSwitcherProtectionAsync, ScreenCapture.preventScreenCaptureAsync],
  [false, ScreenCapture.disableAppSwitcherProtectionAsync, ScreenCapture.allowScreenCaptureAsync],
])(
  "sets app switcher protection to %s with the platform's call",
  async (isEnabled, ios, android) => {
    await deviceAuthentication.setAppSwitcherProtection(isEnabled)

    expect(Platform.OS === "ios" ? ios : android).toHaveBeenCalledTimes(1)
  },
)

import { renderHook } from "@testing-library/react-native"
import { AccessibilityInfo, Platform } from "react-native"

import { useVoiceOverAnnouncement } from "./useVoiceOverAnnouncement"

it.each([
  ["ios", "Enter a name.", 1],
  ["ios", undefined, 0],
  ["android", "Enter a name.", 0],
] as const)("on %s announces the message %p %i times", async (os, message, expectedCount) => {
  jest.replaceProperty(Platform, "OS", os)
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibilityWithOptions").mockClear()

  await renderHook(() => useVoiceOverAnnouncement(message))

  expect(announce).toHaveBeenCalledTimes(expectedCount)
})

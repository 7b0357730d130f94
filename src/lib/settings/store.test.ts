import { createTestServices } from "@test/createTestServices"

import { loadSettings, updateSettings, useSettingsStore } from "./store"

it("keeps a later change when an earlier write fails", async () => {
  const { keyValueStorage } = createTestServices()
  await loadSettings(keyValueStorage)
  jest.spyOn(keyValueStorage, "setItem").mockRejectedValueOnce(new Error("Storage is full"))

  await Promise.allSettled([
    updateSettings(keyValueStorage, { appearance: "dark" }),
    updateSettings(keyValueStorage, { isAppLockEnabled: true }),
  ])

  expect(useSettingsStore.getState()).toMatchObject({
    appearance: "system",
    isAppLockEnabled: true,
  })
})

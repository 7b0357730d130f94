import * as SecureStore from "expo-secure-store"

import { secureStorage } from "./secureStorage"

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}))

it("stores an item that cannot be restored to another device", async () => {
  await secureStorage.setItem("tokens", "secret")

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("tokens", "secret", {
    keychainAccessible: 1,
  })
})

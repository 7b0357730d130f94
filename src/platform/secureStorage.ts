import * as SecureStore from "expo-secure-store"

import type { KeyValueStorage } from "@/lib/utils/keyValueStorage"

// Accessible while the screen is locked, for a token refresh, and never restored to another device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

/** A key may contain only letters, digits, ".", "-" and "_". */
export const secureStorage: KeyValueStorage = {
  getItem: key => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: key => SecureStore.deleteItemAsync(key, OPTIONS),
}

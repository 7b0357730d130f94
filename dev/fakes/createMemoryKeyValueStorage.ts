import type { KeyValueStorage } from "@/lib/utils/keyValueStorage"

export function createMemoryKeyValueStorage(): KeyValueStorage {
  const items = new Map<string, string>()

  return {
    getItem: async key => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value)
    },
    async removeItem(key) {
      items.delete(key)
    },
  }
}

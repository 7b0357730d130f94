import { create } from "zustand"

import { readJson, writeJson } from "@/lib/keyValue/json"
import type { Services } from "@/lib/services"

import { hasPremiumAccess, type EntitlementCache } from "./entitlementCache"
import type { Entitlement } from "./schema"

const STORAGE_KEY = "entitlement"

type EntitlementServices = Pick<Services, "keyValueStorage" | "clock">
type EntitlementState = { cache: EntitlementCache | null; isPremium: boolean }

export const useEntitlementStore = create<EntitlementState>(() => ({
  cache: null,
  isPremium: false,
}))

export function useIsPremium(): boolean {
  return useEntitlementStore(state => state.isPremium)
}

export async function loadEntitlement(services: EntitlementServices): Promise<void> {
  const cache = await readJson<EntitlementCache>(services.keyValueStorage, STORAGE_KEY)
  setCache(cache, services.clock.getNow())
}

export async function storeEntitlement(
  services: EntitlementServices,
  entitlement: Entitlement,
): Promise<void> {
  const now = services.clock.getNow()
  const cache = { entitlement, fetchedAt: now.toISOString() }
  setCache(cache, now)
  await writeJson(services.keyValueStorage, STORAGE_KEY, cache)
}

function setCache(cache: EntitlementCache | null, now: Date): void {
  useEntitlementStore.setState({ cache, isPremium: hasPremiumAccess(cache, now) })
}

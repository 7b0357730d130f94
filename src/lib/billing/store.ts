import { create } from "zustand"

import type { Entitlement, Services } from "@/lib/services"
import type { TimeInterval } from "@/lib/time/useOnIntervalExit"
import { readJson, writeJson } from "@/lib/utils/keyValueStorage"

import {
  getStatusInterval,
  getSubscriptionStatus,
  isPremiumStatus,
  type EntitlementCache,
  type SubscriptionStatus,
} from "./entitlementCache"
import { applyStoreTimeout } from "./storeTimeout"

const STORAGE_KEY = "entitlement"

type EntitlementServices = Pick<Services, "keyValueStorage" | "clock">
type EntitlementState = {
  cache: EntitlementCache | null
  status: SubscriptionStatus
  /** `status` must be refreshed once the clock is outside this interval. */
  statusInterval?: TimeInterval
}

export const useEntitlementStore = create<EntitlementState>(() => ({ cache: null, status: "none" }))

export function useIsPremium(): boolean {
  return useEntitlementStore(state => isPremiumStatus(state.status))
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

/** If `getEntitlement` rejects, the cached entitlement stays valid until it expires. */
export async function refreshEntitlement(
  services: EntitlementServices & Pick<Services, "billing">,
): Promise<void> {
  const { cache } = useEntitlementStore.getState()
  setCache(cache, services.clock.getNow())
  const entitlement = await applyStoreTimeout(services.billing.getEntitlement())
  // A purchase that completed during the read is newer than its result.
  if (useEntitlementStore.getState().cache === cache) await storeEntitlement(services, entitlement)
}

function setCache(cache: EntitlementCache | null, now: Date): void {
  useEntitlementStore.setState({
    cache,
    status: getSubscriptionStatus(cache, now),
    statusInterval: cache ? getStatusInterval(cache, now) : undefined,
  })
}

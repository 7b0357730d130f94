import { useEntitlementRefresh } from "@/lib/billing/useEntitlementRefresh"
import { useSyncEngine } from "@/lib/sync/useSyncEngine"

/** Runs the work that belongs to no screen. */
export function BackgroundTasks() {
  useEntitlementRefresh()
  useSyncEngine()
  return null
}

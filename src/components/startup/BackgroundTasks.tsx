import { useEntitlementRefresh } from "@/lib/billing/useEntitlementRefresh"

/** Runs the work that belongs to no screen. */
export function BackgroundTasks() {
  useEntitlementRefresh()
  return null
}

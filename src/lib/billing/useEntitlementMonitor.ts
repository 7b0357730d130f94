import { useOnForeground } from "@/lib/startup/useOnForeground"
import { useOnIntervalExit } from "@/lib/time/useOnIntervalExit"

import { useRefreshEntitlement } from "./queries"
import { useEntitlementStore } from "./store"

export function useEntitlementMonitor(): void {
  const statusInterval = useEntitlementStore(state => state.statusInterval)
  const { mutate: refreshEntitlement } = useRefreshEntitlement()
  useOnForeground(refreshEntitlement)
  useOnIntervalExit(statusInterval, refreshEntitlement)
}

import dayjs from "dayjs"

import type { Entitlement } from "./schema"

const CACHE_LIFETIME_HOURS = 72
const MAX_CLOCK_SKEW_MINUTES = 5
const PREMIUM_STATES: Entitlement["state"][] = ["trial", "active", "grace"]

export type EntitlementCache = { entitlement: Entitlement; fetchedAt: string }

export function hasPremiumAccess(cache: EntitlementCache | null, now: Date): boolean {
  if (!cache) return false
  const fetchedAt = dayjs(cache.fetchedAt)
  const isExpired = !fetchedAt.add(CACHE_LIFETIME_HOURS, "hour").isAfter(now)
  // Otherwise setting the clock back would extend the cache without limit.
  const isFromFuture = fetchedAt.subtract(MAX_CLOCK_SKEW_MINUTES, "minute").isAfter(now)
  return !isExpired && !isFromFuture && PREMIUM_STATES.includes(cache.entitlement.state)
}

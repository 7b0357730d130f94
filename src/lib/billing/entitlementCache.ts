import type { Entitlement } from "@/lib/services"
import { HOUR_MS, MINUTE_MS } from "@/lib/time/durations"
import type { TimeInterval } from "@/lib/time/useOnIntervalExit"

const CACHE_LIFETIME_MS = 72 * HOUR_MS
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS

export type EntitlementCache = { entitlement: Entitlement; fetchedAt: string }

/** "stale" is a premium state whose cache is no longer valid. */
export type SubscriptionStatus = Entitlement["state"] | "stale"

export function isPremiumStatus(status: SubscriptionStatus): boolean {
  return status === "trial" || status === "active" || status === "grace"
}

export function getSubscriptionStatus(
  cache: EntitlementCache | null,
  now: Date,
): SubscriptionStatus {
  if (!cache) return "none"
  const { state } = cache.entitlement
  const { startTime, endTime } = getCacheValidity(cache)
  const isValid = startTime <= now.getTime() && now.getTime() < endTime
  return isPremiumStatus(state) && !isValid ? "stale" : state
}

/** The time from `now` until the cache's validity changes or the subscription period ends. */
export function getStatusInterval(cache: EntitlementCache, now: Date): TimeInterval {
  const { startTime, endTime } = getCacheValidity(cache)
  const { expiresAt } = cache.entitlement
  const boundaries = [startTime, endTime, expiresAt ? Date.parse(expiresAt) : Infinity]
  return {
    startTime: now.getTime(),
    endTime: Math.min(...boundaries.filter(time => time > now.getTime())),
  }
}

function getCacheValidity(cache: EntitlementCache): TimeInterval {
  const fetchTime = Date.parse(cache.fetchedAt)
  // Without startTime, setting the clock back would extend the cache without limit.
  return { startTime: fetchTime - MAX_CLOCK_SKEW_MS, endTime: fetchTime + CACHE_LIFETIME_MS }
}

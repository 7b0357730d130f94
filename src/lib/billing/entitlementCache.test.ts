import type { Entitlement } from "@/lib/services"
import { NOW } from "@test/factories"

import {
  getStatusInterval,
  getSubscriptionStatus,
  isPremiumStatus,
  type EntitlementCache,
} from "./entitlementCache"

function buildCache(overrides: Partial<Entitlement> = {}): EntitlementCache {
  return {
    fetchedAt: NOW.toISOString(),
    entitlement: {
      isPremium: true,
      plan: "yearly",
      state: "active",
      expiresAt: null,
      trialUsed: true,
      ...overrides,
    },
  }
}

it.each([
  ["none", false],
  ["trial", true],
  ["active", true],
  ["grace", true],
  ["expired", false],
  ["stale", false],
] as const)("isPremiumStatus(%s) is %s", (status, expected) => {
  expect(isPremiumStatus(status)).toBe(expected)
})

describe("getSubscriptionStatus", () => {
  it("is none without a cache", () => {
    expect(getSubscriptionStatus(null, NOW)).toBe("none")
  })

  it.each([
    ["1 ms under 72 hours old", "active", "2027-01-11T08:59:59.999Z"],
    ["exactly 72 hours old", "stale", "2027-01-11T09:00:00.000Z"],
    ["exactly 5 minutes in the future", "active", "2027-01-08T08:55:00.000Z"],
    ["over 5 minutes in the future", "stale", "2027-01-08T08:54:59.999Z"],
  ])("for a cache %s is %s", (_title, expected, now) => {
    expect(getSubscriptionStatus(buildCache(), new Date(now))).toBe(expected)
  })

  it("stays active after expiresAt while the cache is valid", () => {
    const cache = buildCache({ expiresAt: "2027-01-08T10:00:00Z" })

    expect(getSubscriptionStatus(cache, new Date("2027-01-09T09:00:00Z"))).toBe("active")
  })

  it("stays expired after the cache has expired", () => {
    const cache = buildCache({ state: "expired" })

    expect(getSubscriptionStatus(cache, new Date("2027-02-01T00:00:00Z"))).toBe("expired")
  })
})

describe("getStatusInterval", () => {
  it.each([
    ["null", null, "2027-01-11T09:00:00Z"],
    ["before the cache expires", "2027-01-09T12:00:00Z", "2027-01-09T12:00:00Z"],
    ["after the cache expires", "2028-01-08T09:00:00Z", "2027-01-11T09:00:00Z"],
    ["now", "2027-01-08T09:00:00Z", "2027-01-11T09:00:00Z"],
  ])("ends at the next boundary when expiresAt is %s", (_title, expiresAt, expected) => {
    expect(getStatusInterval(buildCache({ expiresAt }), NOW).endTime).toBe(Date.parse(expected))
  })

  it("is unbounded once every boundary has passed", () => {
    expect(getStatusInterval(buildCache(), new Date("2027-02-01")).endTime).toBe(Infinity)
  })
})

import dayjs from "dayjs"

import { BillingError, type BillingErrorCode } from "@/lib/billing/checkout"
import type { BillingService, Clock, Entitlement, Plan } from "@/lib/services"

export type SubscriptionState = Entitlement["state"]

export interface FakeBillingService extends BillingService {
  /** The subscription expires when the clock passes the end of its period; it never renews. */
  setSubscriptionState(state: SubscriptionState, plan?: Plan): Entitlement
  /** Adds a purchase from another device, which only `restore` finds. */
  setRestorablePlan(plan: Plan): void
  /** "unavailable" fails every request; "cancelled" fails `purchase` and `restore`. */
  setFailure(code: BillingErrorCode | null): void
  /** Keeps requests pending until `resumeRequests`. */
  pauseRequests(): void
  resumeRequests(): void
}

type FakeBillingOptions = {
  initialEntitlement?: Entitlement
  onChange?: (entitlement: Entitlement) => void
}

const PRICES = [
  { plan: "monthly", localizedPrice: "€3.99", localizedMonthlyPrice: "€3.99" },
  { plan: "yearly", localizedPrice: "€29.99", localizedMonthlyPrice: "€2.50" },
] as const

const NO_ENTITLEMENT: Entitlement = {
  isPremium: false,
  plan: null,
  state: "none",
  expiresAt: null,
  trialUsed: false,
}

export function createFakeBillingService(
  clock: Clock,
  { initialEntitlement = NO_ENTITLEMENT, onChange }: FakeBillingOptions = {},
): FakeBillingService {
  let entitlement = initialEntitlement
  let restorablePlan: Plan | null = null
  let failureCode: BillingErrorCode | null = null
  let resumption = Promise.resolve()
  let resolveResumption = (): void => {}

  function setSubscriptionState(state: SubscriptionState, plan: Plan = "yearly"): Entitlement {
    entitlement = buildEntitlement(state, plan, clock.getNow())
    onChange?.(entitlement)
    return entitlement
  }

  function getCurrentEntitlement(): Entitlement {
    const { expiresAt } = entitlement
    const hasExpired = expiresAt !== null && new Date(expiresAt) <= clock.getNow()
    return hasExpired ? { ...entitlement, isPremium: false, state: "expired" } : entitlement
  }

  async function startRequest(possibleFailures: BillingErrorCode[]): Promise<void> {
    await resumption
    if (failureCode && possibleFailures.includes(failureCode)) throw new BillingError(failureCode)
  }

  return {
    async getProducts() {
      await startRequest(["unavailable"])
      return PRICES.map(price => ({ ...price, isTrialEligible: !entitlement.trialUsed }))
    },
    async purchase(plan) {
      await startRequest(["unavailable", "cancelled"])
      return setSubscriptionState(entitlement.trialUsed ? "active" : "trial", plan)
    },
    async restore() {
      await startRequest(["unavailable", "cancelled"])
      if (restorablePlan) setSubscriptionState("active", restorablePlan)
      return getCurrentEntitlement()
    },
    async getEntitlement() {
      await startRequest(["unavailable"])
      return getCurrentEntitlement()
    },
    setSubscriptionState,
    setRestorablePlan(plan) {
      restorablePlan = plan
    },
    setFailure(code) {
      failureCode = code
    },
    pauseRequests() {
      resumption = new Promise(resolve => {
        resolveResumption = resolve
      })
    },
    resumeRequests: () => resolveResumption(),
  }
}

function buildEntitlement(state: SubscriptionState, plan: Plan, now: Date): Entitlement {
  if (state === "none") return NO_ENTITLEMENT
  const remainingDays = { trial: 7, active: plan === "yearly" ? 365 : 30, grace: 16, expired: -1 }
  return {
    isPremium: state !== "expired",
    plan,
    state,
    expiresAt: dayjs(now).add(remainingDays[state], "day").toISOString(),
    trialUsed: true,
  }
}

import type { Plan, Services } from "@/lib/services"

import { isPremiumStatus } from "./entitlementCache"
import { storeEntitlement } from "./store"

export type CheckoutRequest = { type: "purchase"; plan: Plan } | { type: "restore" }

/** "deferred" is a purchase that the store has yet to confirm, such as one awaiting approval. */
export type CheckoutResult = "premium" | "deferred" | "nothingToRestore" | BillingErrorCode

export type BillingErrorCode = "cancelled" | "unavailable"

export class BillingError extends Error {
  constructor(readonly code: BillingErrorCode) {
    super(`Billing request failed with code "${code}"`)
  }
}

export async function runCheckout(
  services: Pick<Services, "billing" | "keyValueStorage" | "clock">,
  request: CheckoutRequest,
): Promise<CheckoutResult> {
  const { billing } = services
  const isPurchase = request.type === "purchase"
  try {
    const entitlement = await (isPurchase ? billing.purchase(request.plan) : billing.restore())
    await storeEntitlement(services, entitlement)
    if (isPremiumStatus(entitlement.state)) return "premium"
    return isPurchase ? "deferred" : "nothingToRestore"
  } catch (error) {
    if (error instanceof BillingError) return error.code
    throw error
  }
}

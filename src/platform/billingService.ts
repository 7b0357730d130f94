import { BillingError } from "@/lib/billing/checkout"
import type { BillingService } from "@/lib/services"

/** The app has no store integration. An adapter for the App Store and Google Play replaces this. */
export const billingService: BillingService = {
  getProducts: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
}

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new BillingError("unavailable"))
}

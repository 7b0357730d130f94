export type BillingErrorCode = "cancelled" | "unavailable"

export class BillingError extends Error {
  constructor(readonly code: BillingErrorCode) {
    super(`Billing request failed with code "${code}"`)
  }
}

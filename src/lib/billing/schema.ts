export type Plan = "monthly" | "yearly"

export type Entitlement = {
  isPremium: boolean
  plan: Plan | null
  state: "none" | "trial" | "active" | "grace" | "expired"
  /** An ISO 8601 instant. */
  expiresAt: string | null
  trialUsed: boolean
}

export type Product = {
  plan: Plan
  localizedPrice: string
  localizedMonthlyPrice: string
  isTrialEligible: boolean
}

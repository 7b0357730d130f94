import { z } from "zod"

const planSchema = z.enum(["monthly", "yearly"])

export const entitlementSchema = z.object({
  isPremium: z.boolean(),
  plan: planSchema.nullable(),
  state: z.enum(["none", "trial", "active", "grace", "expired"]),
  expiresAt: z.iso.datetime().nullable(),
  trialUsed: z.boolean(),
})

export type Plan = z.infer<typeof planSchema>
export type Entitlement = z.infer<typeof entitlementSchema>

export type Product = {
  plan: Plan
  localizedPrice: string
  localizedMonthlyPrice: string
  isTrialEligible: boolean
}

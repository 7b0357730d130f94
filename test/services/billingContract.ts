import { BillingError, type BillingErrorCode } from "@/lib/billing/checkout"
import type { BillingService, Plan } from "@/lib/services"

/** A store account without purchases, and the controls of the store behind `service`. */
type BillingHarness = {
  service: BillingService
  /** Makes the store unreachable, or makes the user cancel its dialog. */
  setFailure: (code: BillingErrorCode) => void
  expireSubscription: () => void
  /** Adds a paid subscription that was bought on another device. */
  setRestorablePlan: (plan: Plan) => void
}

/** The behaviour that the app needs from any `BillingService`. */
export function describeBillingContract(createHarness: () => BillingHarness): void {
  describe("the BillingService contract", () => {
    let harness: BillingHarness
    let service: BillingService

    beforeEach(() => {
      harness = createHarness()
      service = harness.service
    })

    it.each(["monthly", "yearly"])("offers the %s plan with prices and a trial", async plan => {
      expect(await service.getProducts()).toContainEqual({
        plan,
        localizedPrice: expect.stringMatching(/\d/),
        localizedMonthlyPrice: expect.stringMatching(/\d/),
        isTrialEligible: true,
      })
    })

    it.each(["getEntitlement", "restore"] as const)(
      "resolves %s before any purchase",
      async method => {
        expect(await service[method]()).toEqual({
          isPremium: false,
          plan: null,
          state: "none",
          expiresAt: null,
          trialUsed: false,
        })
      },
    )

    it("starts a trial with the first purchase", async () => {
      expect(await service.purchase("monthly")).toEqual({
        isPremium: true,
        plan: "monthly",
        state: "trial",
        expiresAt: expect.stringMatching(/^\d{4}-\d\d-\d\dT/),
        trialUsed: true,
      })
    })

    it("reports a purchase on later reads", async () => {
      await service.purchase("yearly")

      expect(await service.getEntitlement()).toMatchObject({ plan: "yearly", state: "trial" })
    })

    it("restores a purchase from another device", async () => {
      harness.setRestorablePlan("yearly")

      expect(await service.restore()).toMatchObject({ isPremium: true, state: "active" })
    })

    it("rejects a cancelled purchase and grants nothing", async () => {
      harness.setFailure("cancelled")

      expect(await getErrorCode(service.purchase("monthly"))).toBe("cancelled")
      expect(await service.getEntitlement()).toMatchObject({ state: "none" })
    })

    it.each(["getProducts", "purchase", "restore", "getEntitlement"] as const)(
      "rejects %s while the store is unreachable",
      async method => {
        harness.setFailure("unavailable")

        expect(await getErrorCode(service[method]("monthly"))).toBe("unavailable")
      },
    )

    describe("after the subscription has expired", () => {
      beforeEach(async () => {
        await service.purchase("monthly")
        harness.expireSubscription()
      })

      it("reports no premium", async () => {
        expect(await service.getEntitlement()).toMatchObject({ isPremium: false, state: "expired" })
      })

      it("offers no trial on either plan", async () => {
        expect(await service.getProducts()).toMatchObject([
          { isTrialEligible: false },
          { isTrialEligible: false },
        ])
      })

      it("starts a paid period with the next purchase", async () => {
        expect(await service.purchase("yearly")).toMatchObject({ state: "active" })
      })
    })
  })
}

/** Null unless `request` rejects with a `BillingError`. */
function getErrorCode(request: Promise<unknown>): Promise<BillingErrorCode | null> {
  return request.then(
    () => null,
    error => (error instanceof BillingError ? error.code : null),
  )
}

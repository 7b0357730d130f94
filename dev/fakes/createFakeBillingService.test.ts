import { describeBillingContract } from "@test/services/billingContract"

import { createAdjustableClock } from "./createAdjustableClock"
import { createFakeBillingService } from "./createFakeBillingService"
import { createFixedClock } from "./createFixedClock"

function setUpBilling() {
  const clock = createAdjustableClock(createFixedClock(new Date("2027-01-08T09:00:00Z")))
  return { clock, billing: createFakeBillingService(clock) }
}

describeBillingContract(() => {
  const { billing } = setUpBilling()
  return {
    ...billing,
    service: billing,
    expireSubscription: () => billing.setSubscriptionState("expired"),
  }
})

it("grants a seven-day trial on the first purchase", async () => {
  const { billing } = setUpBilling()

  expect(await billing.purchase("monthly")).toMatchObject({
    state: "trial",
    expiresAt: "2027-01-15T09:00:00.000Z",
  })
})

it("expires a subscription at the end of its period", async () => {
  const { billing, clock } = setUpBilling()
  billing.setSubscriptionState("trial")

  clock.setTime(new Date("2027-01-15T09:00:00Z"))

  expect(await billing.getEntitlement()).toMatchObject({ state: "expired", isPremium: false })
})

import { createAdjustableClock } from "./createAdjustableClock"
import { createFakeBillingService } from "./createFakeBillingService"
import { createFixedClock } from "./createFixedClock"

function setUpBilling() {
  const clock = createAdjustableClock(createFixedClock(new Date("2027-01-08T09:00:00Z")))
  return { clock, billing: createFakeBillingService(clock) }
}

it("grants a seven-day trial on the first purchase", async () => {
  const { billing } = setUpBilling()

  expect(await billing.purchase("monthly")).toMatchObject({
    state: "trial",
    expiresAt: "2027-01-15T09:00:00.000Z",
  })
})

it("grants no second trial", async () => {
  const { billing } = setUpBilling()
  billing.setSubscriptionState("expired")

  expect(await billing.purchase("monthly")).toMatchObject({ state: "active" })
})

it("expires a subscription at the end of its period", async () => {
  const { billing, clock } = setUpBilling()
  billing.setSubscriptionState("trial")

  clock.setTime(new Date("2027-01-15T09:00:00Z"))

  expect(await billing.getEntitlement()).toMatchObject({ state: "expired", isPremium: false })
})

it("still reports the entitlement while purchases are cancelled", async () => {
  const { billing } = setUpBilling()

  billing.setFailure("cancelled")

  expect(await billing.getEntitlement()).toMatchObject({ state: "none" })
})

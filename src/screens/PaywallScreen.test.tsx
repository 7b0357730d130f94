import { act, screen } from "@testing-library/react-native"

import type { FakeBillingService } from "@dev/fakes/createFakeBillingService"
import { changeAppState } from "@test/appState"
import { createTestDevice, pressButton, pressRadio, renderApp } from "@test/renderApp"

async function openPaywall(configureBilling?: (billing: FakeBillingService) => void) {
  const device = await createTestDevice()
  await renderApp(device)
  await pressButton("Settings")
  configureBilling?.(device.services.billing)
  await pressButton("Subscription, Free")
  return device.services.billing
}

it("opens from the quota badge", async () => {
  await renderApp(await createTestDevice())

  await pressButton("5 of 5 readings left")

  expect(await screen.findByRole("button", { name: "Start 7 days free" })).toBeOnTheScreen()
})

it.each([
  ["Yearly, €29.99, €2.50 a month", /^Then €29.99 a year\. Renews automatically/],
  ["Monthly, €3.99, Billed each month", /^Then €3.99 a month\. Renews automatically/],
])("states the renewal terms of the plan %s", async (planLabel, expected) => {
  await openPaywall()

  await pressRadio(planLabel)

  expect(screen.getByText(expected)).toBeOnTheScreen()
})

it("purchases the selected plan and returns to the previous screen", async () => {
  await openPaywall()

  await pressRadio(/Monthly/)
  await pressButton("Start 7 days free")

  expect(await screen.findByText("Free until January 15, 2027. Monthly plan.")).toBeOnTheScreen()
})

it("offers no trial to a user who has used it", async () => {
  await openPaywall(billing => billing.setSubscriptionState("expired"))

  expect(await screen.findByRole("button", { name: "Subscribe" })).toBeOnTheScreen()
  expect(screen.queryByText(/7 days/)).not.toBeOnTheScreen()
})

it("shows progress while the plans load", async () => {
  await openPaywall(billing => billing.pauseRequests())

  expect(await screen.findByText("Fetching the plans…")).toBeOnTheScreen()
})

it("disables the checkout controls during a purchase", async () => {
  const billing = await openPaywall()
  billing.pauseRequests()

  await pressButton("Start 7 days free")

  await screen.findByRole("button", { name: "Start 7 days free", busy: true, disabled: true })
  expect(screen.getByRole("button", { name: "Restore purchases" })).toBeDisabled()
  expect(screen.getByRole("radio", { name: /Monthly/ })).toBeDisabled()
})

it("applies a purchase that completes after Close, without navigating again", async () => {
  const billing = await openPaywall()
  billing.pauseRequests()
  await pressButton("Start 7 days free")
  await pressButton("Close")

  await act(async () => billing.resumeRequests())

  expect(await screen.findByText("Free trial")).toBeOnTheScreen()
})

it.each([
  ["cancelled", "Cancelled. You haven’t been charged."],
  ["unavailable", "We couldn’t reach the store. Please try again in a moment."],
] as const)("explains a purchase that fails as %s", async (code, expected) => {
  const billing = await openPaywall()
  billing.setFailure(code)

  await pressButton("Start 7 days free")

  expect(await screen.findByText(expected)).toBeOnTheScreen()
})

it("stays open until the store confirms a deferred purchase", async () => {
  const billing = await openPaywall()
  jest.spyOn(billing, "purchase").mockImplementation(billing.getEntitlement)
  await pressButton("Start 7 days free")
  await screen.findByText(/as soon as the store confirms/)

  billing.setSubscriptionState("trial")
  await changeAppState("active")

  expect(await screen.findByText("Free trial")).toBeOnTheScreen()
})

it("loads the plans on Retry after billing was unavailable", async () => {
  const billing = await openPaywall(billing => billing.setFailure("unavailable"))
  await screen.findByText("Premium isn’t available right now")

  billing.setFailure(null)
  await pressButton("Retry")

  expect(await screen.findByRole("button", { name: "Start 7 days free" })).toBeOnTheScreen()
})

it("restores a purchase and returns to the previous screen", async () => {
  await openPaywall(billing => billing.setRestorablePlan("yearly"))

  await pressButton("Restore purchases")

  expect(await screen.findByText("Paid until January 8, 2028. Yearly plan.")).toBeOnTheScreen()
})

it("reports that there is nothing to restore", async () => {
  await openPaywall()

  await pressButton("Restore purchases")

  expect(await screen.findByText(/no active subscription to restore/)).toBeOnTheScreen()
})

describe("a store that sends no response", () => {
  afterEach(() => jest.useRealTimers())

  it("ends in Retry after 15 seconds", async () => {
    await openPaywall(billing => {
      billing.pauseRequests()
      jest.useFakeTimers()
    })
    await screen.findByText("Fetching the plans…")

    await act(() => jest.advanceTimersByTimeAsync(15_000))

    expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen()
  })
})

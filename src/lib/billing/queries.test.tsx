import { act, screen } from "@testing-library/react-native"

import { changeAppState } from "@test/appState"
import { createTestDevice, openTab, renderApp } from "@test/renderApp"

async function openCalendar({ isBillingAvailable = true } = {}) {
  const device = await createTestDevice({ isPremium: true })
  device.services.billing.setFailure(isBillingAvailable ? null : "unavailable")
  await renderApp(device)
  await openTab("Calendar")
  return device.services
}

it("starts with the cached entitlement while billing is unavailable", async () => {
  await openCalendar({ isBillingAvailable: false })

  expect(await screen.findByRole("button", { name: "Next month" })).toBeOnTheScreen()
})

it("reads the entitlement on start", async () => {
  const device = await createTestDevice()
  device.services.billing.setSubscriptionState("active")

  await renderApp(device)
  await openTab("Calendar")

  expect(await screen.findByRole("button", { name: "Next month" })).toBeOnTheScreen()
})

it("locks the Calendar on foreground after a lapse", async () => {
  const { billing } = await openCalendar()

  billing.setSubscriptionState("expired")
  await changeAppState("active")

  expect(await screen.findByRole("button", { name: "Unlock" })).toBeOnTheScreen()
})

it("locks the Calendar when the cache expires while billing is unavailable", async () => {
  const { clock } = await openCalendar({ isBillingAvailable: false })

  await act(async () => clock.setTime(new Date("2027-01-11T09:00:00Z")))

  expect(await screen.findByRole("button", { name: "Unlock" })).toBeOnTheScreen()
})

it("renews an expired cache while billing is available", async () => {
  const { clock } = await openCalendar()

  await act(async () => clock.setTime(new Date("2027-01-11T09:00:00Z")))

  expect(await screen.findByRole("button", { name: "Next month" })).toBeOnTheScreen()
})

it("locks the Calendar when a trial ends before the cache expires", async () => {
  const { billing, clock } = await openCalendar()
  billing.setSubscriptionState("trial")
  await act(async () => clock.setTime(new Date("2027-01-15T08:59:00Z")))
  await screen.findByRole("button", { name: "Next month" })

  await act(async () => clock.advanceTime(60_000))

  expect(await screen.findByRole("button", { name: "Unlock" })).toBeOnTheScreen()
})

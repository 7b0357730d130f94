import { screen, userEvent } from "@testing-library/react-native"

import { changeAppState } from "@test/appState"
import { insertReading } from "@test/database"
import { subtractDaysFromNow } from "@test/factories"
import { createTestDevice, openTab, pressButton, renderApp } from "@test/renderApp"

async function buyTrialFromJournal() {
  const device = await createTestDevice()
  await insertReading(device.database, {
    occurredAt: subtractDaysFromNow(31),
    question: "What did I miss?",
  })
  await renderApp(device)
  await openTab("Journal")
  await screen.findByText("1 older reading is resting")
  await pressButton("Unlock")
  await pressButton("Start 7 days free")
  return device
}

it("shows a dormant reading in the Journal after buying a trial", async () => {
  await buyTrialFromJournal()

  expect(await screen.findByRole("button", { name: /What did I miss/ })).toBeOnTheScreen()
  expect(screen.queryByText("1 older reading is resting")).not.toBeOnTheScreen()
})

it("shows a dormant reading on the Calendar after buying a trial", async () => {
  await buyTrialFromJournal()

  await openTab("Calendar")
  await pressButton("Previous month")
  await userEvent.press(await screen.findByRole("radio", { name: /December 8, 1 reading/ }))

  expect(await screen.findByRole("button", { name: /What did I miss/ })).toBeOnTheScreen()
})

it("makes the reading dormant again when the trial lapses", async () => {
  const { services } = await buyTrialFromJournal()
  await screen.findByRole("button", { name: /What did I miss/ })

  services.billing.setSubscriptionState("expired")
  await changeAppState("active")

  expect(await screen.findByText("1 older reading is resting")).toBeOnTheScreen()
  expect(screen.queryByRole("button", { name: /What did I miss/ })).not.toBeOnTheScreen()
})

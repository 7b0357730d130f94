import { screen, userEvent, within } from "@testing-library/react-native"

import { insertReading } from "@test/database"
import { createTestDevice, openTab, renderApp } from "@test/renderApp"

async function findDayWithTwoReadings() {
  const device = await createTestDevice({ isPremium: true })
  await insertReading(device.database, { occurredAt: "2027-01-05T08:00:00Z", question: "Stay?" })
  await insertReading(device.database, { occurredAt: "2027-01-05T20:00:00Z", question: "Leave?" })
  await renderApp(device)
  await openTab("Calendar")
  return screen.findByRole("radio", { name: "Tuesday, January 5, 2 readings" })
}

it("shows one dot for each reading, on its day only", async () => {
  const day = await findDayWithTwoReadings()

  expect(within(day).getAllByTestId("reading-dot")).toHaveLength(2)
  expect(screen.getAllByTestId("reading-dot")).toHaveLength(2)
})

it("lists both readings when the day is pressed", async () => {
  await userEvent.press(await findDayWithTwoReadings())

  expect(await screen.findByRole("button", { name: /Stay\?/ })).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: /Leave\?/ })).toBeOnTheScreen()
})

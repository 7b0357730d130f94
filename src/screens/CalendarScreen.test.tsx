import { act, screen } from "@testing-library/react-native"

import { insertReading } from "@test/database"
import { createTestDevice, openTab, pressButton, pressRadio, renderApp } from "@test/renderApp"

async function openCalendar({ isPremium = true } = {}) {
  const device = await createTestDevice({ isPremium })
  await insertReading(device.database, { occurredAt: "2026-03-14T09:00:00Z" })
  await renderApp(device)
  await openTab("Calendar")
  return device.services
}

it("starts the week on the device's first weekday", async () => {
  await openCalendar()

  const weekdays = await screen.findAllByText(/^(Su|Mo|Sa)$/, { includeHiddenElements: true })

  expect(weekdays.map(weekday => weekday.props.children)).toEqual(["Su", "Mo", "Sa"])
})

it.each(["Thursday, January 7, New moon", "Friday, January 22, Full moon"])(
  "marks %s",
  async name => {
    await openCalendar()

    expect(await screen.findByRole("radio", { name })).toBeOnTheScreen()
  },
)

it.each([
  ["Previous month", "Tuesday, December 1"],
  ["Next month", "Monday, February 1"],
])("on %s, selects %s", async (buttonName, expected) => {
  await openCalendar()

  await pressButton(buttonName)

  expect(await screen.findByRole("radio", { checked: true })).toHaveAccessibleName(expected)
})

it("shows the rest of a day that has more than 30 readings", async () => {
  const device = await createTestDevice({ isPremium: true })
  const occurredAt = device.services.clock.getNow().toISOString()
  await insertReading(device.database, { occurredAt, question: "The first of the day" })
  for (let index = 0; index < 30; index++) await insertReading(device.database, { occurredAt })
  await renderApp(device)
  await openTab("Calendar")

  await pressButton("Show more readings")

  expect(await screen.findByText("The first of the day")).toBeOnTheScreen()
})

it("jumps to the first reading in a month of another year", async () => {
  await openCalendar()

  await pressButton("January 2027")
  await pressButton("Previous year")
  await pressRadio("March 2026, 1 reading")

  expect(await screen.findByLabelText("Saturday, March 14, 1 reading")).toBeChecked()
})

it("returns to the current date on Today", async () => {
  await openCalendar()
  await pressButton("Previous month")

  await pressButton("Today")

  expect(await screen.findByLabelText("Today, Friday, January 8")).toBeChecked()
})

it("selects the new date at midnight", async () => {
  const { clock } = await openCalendar()

  await act(async () => clock.setTime(new Date(2027, 0, 9)))

  expect(await screen.findByLabelText("Today, Saturday, January 9")).toBeChecked()
})

it("opens the editor on the selected date", async () => {
  await openCalendar()
  await pressRadio("Tuesday, January 5")

  await pressButton("New reading on this day")

  expect(await screen.findByText(/^Tue, Jan 5, /)).toBeOnTheScreen()
})

it("disables New reading on a future date", async () => {
  await openCalendar()

  await pressRadio("Saturday, January 9")

  expect(await screen.findByRole("button", { name: /New reading/ })).toBeDisabled()
})

it("shows the time of each reading of the selected day", async () => {
  const device = await createTestDevice({ isPremium: true })
  await insertReading(device.database, { occurredAt: "2027-01-05T18:25:00Z" })
  await renderApp(device)
  await openTab("Calendar")

  await pressRadio("Tuesday, January 5, 1 reading")

  expect(await screen.findByText("18:25 · Single card")).toBeOnTheScreen()
})

it("offers a retry if the day's readings fail to load", async () => {
  const device = await createTestDevice({ isPremium: true })
  await insertReading(device.database, { question: "Stay?" })
  await renderApp(device)
  await device.database.schema.alterTable("readings").renameTo("renamedReadings").execute()
  await openTab("Calendar")
  await screen.findByRole("button", { name: "Retry" })
  await device.database.schema.alterTable("renamedReadings").renameTo("readings").execute()

  await pressButton("Retry")

  expect(await screen.findByRole("button", { name: /Stay\?/ })).toBeOnTheScreen()
})

describe("on the free tier", () => {
  it("draws sample dots in a month that has no readings", async () => {
    await openCalendar({ isPremium: false })

    const dots = await screen.findAllByTestId("reading-dot", { includeHiddenElements: true })

    expect(dots).toHaveLength(15)
  })

  it("unlocks after a purchase", async () => {
    await openCalendar({ isPremium: false })

    await pressButton("Unlock")
    await pressButton("Start 7 days free")

    expect(await screen.findByRole("button", { name: "January 2027" })).toBeOnTheScreen()
  })
})

import { act, screen } from "@testing-library/react-native"

import { DAY_MS } from "@/lib/time/durations"
import { setUpInMemoryServer } from "@test/account"
import { insertReading } from "@test/database"
import { subtractDaysFromNow } from "@test/factories"
import { createTestDevice, pressButton, renderApp, type TestDevice } from "@test/renderApp"

let device: TestDevice

beforeEach(async () => {
  device = await createTestDevice()
})

const server = setUpInMemoryServer()

it("shows the first-launch greeting and prompt for an empty journal", async () => {
  await renderApp(device)

  expect(await screen.findByRole("heading", { name: "Welcome, Traveler" })).toBeOnTheScreen()
  expect(screen.getByText("Your first page is waiting")).toBeOnTheScreen()
})

it("shows the dormant banner when every reading is dormant", async () => {
  await insertReading(device.database, { occurredAt: subtractDaysFromNow(40) })

  await renderApp(device)

  expect(await screen.findByText("1 older reading is resting")).toBeOnTheScreen()
  expect(screen.getByText("A fresh page is waiting")).toBeOnTheScreen()
})

it("updates the greeting as the time of day changes", async () => {
  await insertReading(device.database)
  device.services.clock.setTime(new Date("2027-01-09T08:00"))
  await renderApp(device)
  await screen.findByText("Good morning, Traveler")

  await act(() => device.services.clock.setTime(new Date("2027-01-09T19:00")))

  expect(await screen.findByText("Good evening, Traveler")).toBeOnTheScreen()
})

it("lists the 3 latest readings, newest first", async () => {
  for (const dayCount of [2, 4, 1, 3]) {
    const occurredAt = subtractDaysFromNow(dayCount)
    await insertReading(device.database, { question: `Question ${dayCount}`, occurredAt })
  }

  await renderApp(device)

  const titles = await screen.findAllByText(/^Question/)
  expect(titles.flatMap(title => title.children)).toEqual([
    "Question 1",
    "Question 2",
    "Question 3",
  ])
})

it("opens the Journal from See all", async () => {
  await insertReading(device.database)
  await renderApp(device)

  await pressButton("See all")

  expect(await screen.findByRole("heading", { name: "Journal" })).toBeOnTheScreen()
})

it("recovers from a failed read on Retry", async () => {
  await insertReading(device.database, { question: "Why now?" })
  device.services.sqlStorage.setFailingStatementPattern(/from "readings"/)
  await renderApp(device)
  await screen.findByText("That didn’t work")
  device.services.sqlStorage.setFailingStatementPattern(null)

  await pressButton("Retry")

  expect(await screen.findByText("Why now?")).toBeOnTheScreen()
})

it("offers the full moon spread on the day of a full moon", async () => {
  device.services.clock.advanceTime(14 * DAY_MS)
  await renderApp(device)

  await pressButton(/^Full moon today/)

  expect(await screen.findByRole("button", { name: "Spread, Full moon" })).toBeOnTheScreen()
})

it("shows a due follow-up before the sign-in offer", async () => {
  const device = await createTestDevice({ apiUrl: server.url })
  for (const followUpDate of [null, null, "2027-01-08"]) {
    await insertReading(device.database, { followUpDate })
  }
  await renderApp(device)
  await screen.findByText("Time to look back")

  const titles = screen.getAllByText(/^(Time to look back|Keep your journal safe)$/)

  expect(titles.flatMap(title => title.children)).toEqual([
    "Time to look back",
    "Keep your journal safe",
  ])
})

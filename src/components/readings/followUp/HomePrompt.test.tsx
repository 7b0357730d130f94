import { act, screen, waitFor } from "@testing-library/react-native"

import { insertReading } from "@test/database"
import { listStoredContents } from "@test/editor"
import {
  createTestDevice,
  pressButton,
  pressRadio,
  renderApp,
  type TestDevice,
} from "@test/renderApp"
import { insertPastReadings } from "@test/statistics"
import { submitDateTimePicker } from "@test/TestDateTimePicker"

let device: TestDevice

beforeEach(async () => {
  device = await createTestDevice({ isPremium: true })
  device.services.clock.setTime(new Date("2027-01-09T12:00"))
})

it("appears when the follow-up date begins", async () => {
  await insertReading(device.database, { followUpDate: "2027-01-10" })
  await renderApp(device)
  await screen.findByText("Latest readings")
  expect(screen.queryByText("What happened?")).toBeNull()

  await act(() => device.services.clock.setTime(new Date("2027-01-10T00:01")))

  expect(await screen.findByText("What happened?")).toBeOnTheScreen()
})

it.each([
  [/^Tomorrow/, "2027-01-10"],
  [/^In a week/, "2027-01-16"],
  [/^Don’t look back/, null],
])("stores the date of the option %s and closes", async (option, followUpDate) => {
  await insertReading(device.database, { followUpDate: "2027-01-09" })
  await renderApp(device)

  await pressButton("Later")
  await pressRadio(option)

  await waitFor(() => expect(screen.queryByText("What happened?")).toBeNull())
  expect(await listStoredContents(device)).toMatchObject([{ followUpDate }])
})

it("warns on the free tier of a picked date on which the reading is dormant", async () => {
  device = await createTestDevice()
  await insertReading(device.database, { followUpDate: "2027-01-07" })
  await renderApp(device)

  await pressButton("Later")
  await pressButton("Choose a day")
  await submitDateTimePicker(new Date(2027, 2, 1))

  expect(await screen.findByText("This reading will be resting by then")).toBeOnTheScreen()
})

it("reports a failed postponement", async () => {
  await insertReading(device.database, { followUpDate: "2027-01-09" })
  await renderApp(device)
  device.services.sqlStorage.setFailingStatementPattern(/into "records"/)

  await pressButton("Later")
  await pressRadio(/^Tomorrow/)

  expect(await screen.findByText("That didn’t work. Please try again.")).toBeOnTheScreen()
})

it("shows an anniversary only once no follow-up is due", async () => {
  await insertPastReadings(device.database, [364])
  await insertReading(device.database, { followUpDate: "2027-01-09" })
  await renderApp(device)
  await screen.findByText("What happened?")
  expect(screen.queryByText("A year ago")).toBeNull()

  await pressButton("Later")
  await pressRadio(/^Tomorrow/)

  expect(await screen.findByText("A year ago")).toBeOnTheScreen()
})

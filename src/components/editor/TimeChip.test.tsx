import { screen } from "@testing-library/react-native"

import { getRecordedTime } from "@/lib/time/localTime"
import { insertReading } from "@test/database"
import {
  enterCards,
  fillField,
  listStoredContents,
  renderNewReading,
  renderReadingEdit,
  submitReading,
} from "@test/editor"
import { subtractDaysFromNow } from "@test/factories"
import { createTestDevice, pressButton } from "@test/renderApp"
import { submitDateTimePicker } from "@test/TestDateTimePicker"

const DORMANT_MESSAGE = /^This date is more than 30 days ago/
/** 6 January at 00:30 in Auckland. */
const AUCKLAND_TIME = { occurredAt: "2027-01-05T11:30:00.000Z", utcOffsetMinutes: 780 }

async function pickTime(date: Date): Promise<void> {
  await pressButton(/^Date and time/)
  await submitDateTimePicker(date)
}

it("dates a new reading now", async () => {
  const device = await renderNewReading()
  await enterCards("The Sun")

  expect((await submitReading(device)).occurredAt).toBe("2027-01-08T09:00:00.000Z")
})

it("rejects a time in the future", async () => {
  const device = await renderNewReading()
  await enterCards("The Sun")
  await pickTime(new Date("2027-01-08T09:01:00Z"))

  await pressButton("Save")

  expect(await screen.findByText("Choose a time that isn’t in the future.")).toBeOnTheScreen()
  expect(await listStoredContents(device)).toEqual([])
})

it.each([
  { dayCount: 30, isPremium: false, expectedCount: 0 },
  { dayCount: 30.001, isPremium: false, expectedCount: 1 },
  { dayCount: 400, isPremium: true, expectedCount: 0 },
])(
  "shows $expectedCount notices for $dayCount days ago when isPremium is $isPremium",
  async ({ dayCount, isPremium, expectedCount }) => {
    await renderNewReading(await createTestDevice({ isPremium }))

    await pickTime(new Date(subtractDaysFromNow(dayCount)))

    expect(screen.queryAllByText(DORMANT_MESSAGE)).toHaveLength(expectedCount)
  },
)

it("shows the detail of a reading that is dormant as soon as it is saved", async () => {
  await renderNewReading()
  await fillField("Question", "From last autumn")
  await enterCards("The Sun")
  await pickTime(new Date(subtractDaysFromNow(90)))

  await pressButton("Save")

  expect(await screen.findByRole("heading", { name: "From last autumn" })).toBeOnTheScreen()
})

describe("a reading from another time zone", () => {
  it("keeps its day and clock time when it is edited", async () => {
    const device = await createTestDevice()
    await insertReading(device.database, AUCKLAND_TIME)
    await renderReadingEdit(device, /The Star/)

    await fillField("Question", "Edited after the flight")

    expect(await submitReading(device)).toMatchObject(AUCKLAND_TIME)
  })

  it("takes a picked clock time as a time in its own zone", async () => {
    const device = await createTestDevice()
    await insertReading(device.database, AUCKLAND_TIME)
    await renderReadingEdit(device, /The Star/)

    await pickTime(new Date(2027, 0, 6, 0, 45))

    const content = await submitReading(device)
    expect(content.occurredAt).toBe("2027-01-05T11:45:00.000Z")
    expect(getRecordedTime(content).format("D MMM HH:mm")).toBe("6 Jan 00:45")
  })
})

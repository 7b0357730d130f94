import { act, fireEvent, screen } from "@testing-library/react-native"

import { deleteRecord } from "@/lib/records/localWrite"
import type { ReadingContent } from "@/lib/records/schemas/reading"
import { findRecord } from "@/lib/records/storage"
import type { Reading } from "@/lib/records/types"
import { DAY_MS } from "@/lib/time/durations"
import { editReading, insertDeck, insertDeckCard, insertReading } from "@test/database"
import { buildCard, buildPhoto, GUEST_SCOPE, subtractDaysFromNow } from "@test/factories"
import { createTestDevice, pressButton, renderApp, type TestDevice } from "@test/renderApp"
import { submitDateTimePicker } from "@test/TestDateTimePicker"

let device: TestDevice

beforeEach(async () => {
  device = await createTestDevice()
})

async function openReading(content: Partial<ReadingContent> = {}): Promise<Reading> {
  const reading = await insertReading(device.database, { question: "Why now?", ...content })
  await renderApp(device)
  await pressButton(/Why now/)
  await screen.findByRole("heading", { name: "Why now?" })
  return reading
}

/** Midnight refreshes every query, which also loads changes written directly to the database. */
async function advanceOneDay(): Promise<void> {
  await act(() => device.services.clock.advanceTime(DAY_MS))
}

it.each<[string, Partial<ReadingContent>, string | RegExp]>([
  ["recorded time", { occurredAt: "2027-01-03T23:40:00Z", utcOffsetMinutes: 660 }, /^Mon.*10:40/],
  ["moon phase", { occurredAt: "2027-01-03T12:00:00Z" }, /Waning crescent$/],
  [
    "moon phase of the recorded day",
    { occurredAt: "2027-01-22T11:30:00Z", utcOffsetMinutes: 780 },
    /Full moon$/,
  ],
  ["type and deck", { type: "yes_no", deckNameText: "Borrowed" }, "Yes / No · Borrowed"],
  ["custom type label", { type: "custom", customTypeLabel: "Horseshoe" }, "Horseshoe"],
  ["card position", { cards: [buildCard({ position: "Advice" })] }, "Advice"],
  ["card orientation", { cards: [buildCard({ reversed: true })] }, "The Star, reversed"],
  [
    "card keywords",
    { cards: [buildCard({ name: "The Moon", cardKey: "the_moon" })] },
    "Dreams, uncertainty, instinct",
  ],
  ["notes", { notes: "By the window" }, "By the window"],
])("shows the %s", async (_field, content, expectedText) => {
  await openReading(content)

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

it("shows the pressed row's reading without waiting for the database", async () => {
  await insertReading(device.database, { question: "Why now?" })
  await renderApp(device)
  const row = await screen.findByRole("button", { name: /Why now/ })
  device.services.sqlStorage.setFailingStatementPattern(/^select/)

  await fireEvent.press(row)

  expect(screen.getByRole("heading", { name: "Why now?" })).toBeOnTheScreen()
})

it("shows each photo", async () => {
  await openReading({ photos: [buildPhoto(), buildPhoto({ order: 1 })] })

  expect(await screen.findAllByRole("button", { name: /photo \d of 2/i })).toHaveLength(2)
})

it("names the deck of a card from a second deck", async () => {
  const deck = await insertDeck(device.database, { name: "Moss Oracle" })

  await openReading({ cards: [buildCard({ name: "Fern", cardKey: null, deckId: deck.id })] })

  expect(await screen.findByRole("button", { name: /Fern/ })).toHaveTextContent(/Moss Oracle/)
})

it("opens the reading in the editor", async () => {
  await openReading()

  await pressButton("Edit")

  expect(await screen.findByDisplayValue("Why now?")).toBeOnTheScreen()
})

it("reports a reading that was deleted while it was open", async () => {
  const reading = await openReading()

  await deleteRecord(device.database, reading, GUEST_SCOPE)
  await advanceOneDay()

  expect(await screen.findByText("This reading is no longer here")).toBeOnTheScreen()
})

it("hides a reading that turns dormant while it is open", async () => {
  await openReading({ occurredAt: subtractDaysFromNow(29.5) })

  await advanceOneDay()

  expect(await screen.findByText("This reading is resting")).toBeOnTheScreen()
  expect(screen.queryByText("Why now?")).not.toBeOnTheScreen()
})

it("shows a reading that was saved with a dormant date, with a notice", async () => {
  await openReading()
  await pressButton("Edit")
  await pressButton(/^Date and time/)
  await submitDateTimePicker(new Date(subtractDaysFromNow(45)))

  await pressButton("Save")

  expect(await screen.findByText(/It will rest once you leave/)).toBeOnTheScreen()
  expect(screen.getByRole("heading", { name: "Why now?" })).toBeOnTheScreen()
})

describe("Delete", () => {
  it("removes the reading from Home after confirmation", async () => {
    await openReading()

    await pressButton("Delete")
    await pressButton("Delete reading")

    expect(await screen.findByText("Your first page is waiting")).toBeOnTheScreen()
  })

  it("keeps the reading on Cancel", async () => {
    const reading = await openReading()

    await pressButton("Delete")
    await pressButton("Cancel")

    expect(await findRecord(device.database, reading.id)).toMatchObject({ deletedAt: null })
  })

  it("reports a failed write", async () => {
    await openReading()
    device.services.sqlStorage.setFailingStatementPattern(/^insert/)

    await pressButton("Delete")
    await pressButton("Delete reading")

    expect(await screen.findByRole("alert")).toHaveTextContent(
      "That didn’t work. Please try again.",
    )
  })

  it("bases the tombstone on the version that was shown when the dialog opened", async () => {
    const reading = await openReading()
    await pressButton("Delete")
    await editReading(device.database, reading, { notes: "Written on another device" })
    await advanceOneDay()
    await screen.findByText("Written on another device", { includeHiddenElements: true })

    await pressButton("Delete reading")

    await screen.findByText("Your first page is waiting")
    const tombstone = await findRecord(device.database, reading.id)
    expect(tombstone?.ancestorMutationIds).toEqual([reading.mutationId])
  })
})

it.each([
  [22, 0],
  [24, 1],
])(
  "for a reading of %i days, shows %i notices of its dormancy date",
  async (age, expectedCount) => {
    await openReading({ occurredAt: subtractDaysFromNow(age) })

    expect(screen.queryAllByText(/^This reading will rest from/)).toHaveLength(expectedCount)
  },
)

it("writes no version when an editor is saved unchanged", async () => {
  const reading = await openReading()

  await pressButton("Write it down")
  await pressButton("Save")
  await screen.findByRole("button", { name: "Edit" })

  expect(await findRecord(device.database, reading.id)).toEqual(reading)
})

it("shows a card's own meaning instead of its keywords", async () => {
  const card = { name: "The Moon", cardKey: "the_moon" } as const
  await insertDeckCard(device.database, { ...card, meaning: "My grandmother" })

  await openReading({ cards: [buildCard(card)] })

  expect(await screen.findByText("My grandmother")).toBeOnTheScreen()
  expect(screen.queryByText("Dreams, uncertainty, instinct")).toBeNull()
})

import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native"

import { putRecords } from "@/lib/records/storage"
import type { RecordMetadata } from "@/lib/records/types"
import { changeAppState } from "@test/appState"
import { insertDeck, insertReading } from "@test/database"
import { buildCard, buildPhoto, subtractDaysFromNow } from "@test/factories"
import {
  createTestDevice,
  openTab,
  pressButton,
  pressRadio,
  renderApp,
  type TestDevice,
} from "@test/renderApp"
import { submitDateTimePicker } from "@test/TestDateTimePicker"

let device: TestDevice

async function openJournal(): Promise<void> {
  await renderApp(device)
  await openTab("Journal")
}

async function selectFilter(chipName: string, optionName: string): Promise<void> {
  await pressButton(chipName)
  await pressRadio(optionName)
}

async function pressCheckbox(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole("checkbox", { name }))
}

async function waitUntilAbsent(text: string): Promise<void> {
  await waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen())
}

function getFirstPathProps(rowName: RegExp): unknown {
  const row = screen.getByRole("button", { name: rowName })
  return row.queryAll(element => element.type === "RNSVGPath")[0]?.props
}

beforeEach(async () => {
  device = await createTestDevice()
})

describe("the list", () => {
  it("shows the empty state for a journal without readings", async () => {
    await openJournal()

    expect(await screen.findByText("Your readings gather here")).toBeOnTheScreen()
  })

  it("groups readings by the month in which they were recorded", async () => {
    await insertReading(device.database)
    await insertReading(device.database, { occurredAt: "2027-01-02T12:00:00Z" })
    await insertReading(device.database, {
      occurredAt: "2027-01-01T02:00:00Z",
      utcOffsetMinutes: -480,
    })

    await openJournal()

    const headings = await screen.findAllByRole("heading", { name: /\d{4}/ })
    expect(headings.flatMap(heading => heading.children)).toEqual(["January 2027", "December 2026"])
  })

  it("counts several dormant readings in the plural", async () => {
    await insertReading(device.database, { occurredAt: subtractDaysFromNow(31) })
    await insertReading(device.database, { occurredAt: subtractDaysFromNow(400) })

    await openJournal()

    expect(await screen.findByText("2 older readings are resting")).toBeOnTheScreen()
  })

  it("captions a single-card reading with three cards as a custom spread", async () => {
    await insertReading(device.database, { cards: [0, 1, 2].map(order => buildCard({ order })) })

    await openJournal()

    expect(await screen.findByText(/Custom spread$/)).toBeOnTheScreen()
  })

  it("marks a reading that has photos", async () => {
    await insertReading(device.database, { photos: [buildPhoto(), buildPhoto()] })

    await openJournal()

    expect(await screen.findByLabelText("2 photos")).toBeOnTheScreen()
  })

  it.each<[string, Partial<RecordMetadata>]>([
    ["Conflict copy", { conflictSourceId: "0b9c6a52-7d1e-4f38-a6c4-5e2f8d1b3a70" }],
    ["Not backed up", { syncState: "failed" }],
  ])("shows the tag %j for a reading with %j", async (expectedTag, metadata) => {
    const reading = await insertReading(device.database)
    await putRecords(device.database, [{ ...reading, ...metadata }])

    await openJournal()

    expect(await screen.findByText(expectedTag)).toBeOnTheScreen()
  })
})

it("has no search field while the journal is empty", async () => {
  await openJournal()
  await screen.findByText("Your readings gather here")

  expect(screen.queryByRole("searchbox")).not.toBeOnTheScreen()
})

describe("search", () => {
  beforeEach(async () => {
    const notes = "It rained all the way to the harbour"
    await insertReading(device.database, { question: "Stay or go?", notes })
    await insertReading(device.database, { question: "Why now?" })
    await insertReading(device.database, { occurredAt: subtractDaysFromNow(31) })
    await openJournal()
    await screen.findByText("Why now?")
  })

  afterEach(() => {
    jest.useRealTimers()
  })

  it("shows only the matching reading, with its excerpt", async () => {
    await userEvent.type(screen.getByRole("searchbox"), "harb")

    expect(await screen.findByText("…all the way to the harbour")).toBeOnTheScreen()
    expect(screen.queryByText("Why now?")).not.toBeOnTheScreen()
  })

  it("counts the results below the banner for dormant readings", async () => {
    await fireEvent.changeText(screen.getByRole("searchbox"), "the star")

    expect(await screen.findByText("2 readings")).toBeOnTheScreen()
    expect(screen.getByText("1 older reading is resting")).toBeOnTheScreen()
  })

  it("opens the page of a recognized card", async () => {
    await fireEvent.changeText(screen.getByRole("searchbox"), "9oS")

    await pressButton(/^Nine of Swords/)

    expect(await screen.findByRole("heading", { name: "Nine of Swords" })).toBeOnTheScreen()
  })

  it("clears a search without matches on Show all readings", async () => {
    await userEvent.type(screen.getByRole("searchbox"), "zeppelin")
    await screen.findByText("No readings match")

    await pressButton("Show all readings")

    expect(await screen.findByText("Why now?")).toBeOnTheScreen()
    expect(screen.getByRole("searchbox")).toHaveDisplayValue("")
  })

  it("renders no row on a keystroke", async () => {
    jest.useFakeTimers()
    // Each render of a row gives its title a new props object.
    const previousProps = screen.getByText("Why now?").props

    await fireEvent.changeText(screen.getByRole("searchbox"), "why")

    expect(screen.getByRole("searchbox")).toHaveDisplayValue("why")
    expect(screen.getByText("Why now?").props).toBe(previousProps)
  })

  it("does not redraw the card face of a reading that stays in the results", async () => {
    const previousProps = getFirstPathProps(/Why now/)

    await fireEvent.changeText(screen.getByRole("searchbox"), "why")
    await waitUntilAbsent("Stay or go?")

    expect(previousProps).toHaveProperty("d")
    expect(getFirstPathProps(/now\?/)).toBe(previousProps)
  })
})

describe("filters", () => {
  beforeEach(async () => {
    device = await createTestDevice({ isPremium: true })
    await insertReading(device.database, { question: "Stay or go?", type: "yes_no" })
    await insertReading(device.database, { question: "Why now?", deckNameText: "Borrowed" })
    await openJournal()
    await screen.findByText("Why now?")
  })

  it("filters by a free-text deck name", async () => {
    await selectFilter("All decks", "Borrowed, Not in your collection")

    await waitUntilAbsent("Stay or go?")
    expect(screen.getByText("Why now?")).toBeOnTheScreen()
  })

  it("filters by reading type", async () => {
    await pressButton("Filters")
    await pressCheckbox("Yes / No")
    await pressButton("Show 1 reading")

    await waitUntilAbsent("Why now?")
    expect(screen.getByText("Stay or go?")).toBeOnTheScreen()
  })

  it("swaps the bounds of an inverted date range", async () => {
    await pressButton("Filters")
    await pressButton("From")
    await submitDateTimePicker(new Date(2027, 0, 6))
    await pressButton("Until")
    await submitDateTimePicker(new Date(2027, 0, 2))

    expect(await screen.findByRole("button", { name: "From Jan 2, 2027" })).toBeOnTheScreen()
  })

  it("stops applying the type filter when premium lapses", async () => {
    await pressButton("Filters")
    await pressCheckbox("Yes / No")
    await waitUntilAbsent("Why now?")

    device.services.billing.setSubscriptionState("expired")
    await changeAppState("active")

    expect(await screen.findByText("Why now?")).toBeOnTheScreen()
    expect(screen.getByRole("button", { name: "Reading type, locked" })).toBeOnTheScreen()
  })
})

it("keeps filtering by a deck after the deck is deleted", async () => {
  const deck = await insertDeck(device.database, { name: "Moss" })
  await insertReading(device.database, { question: "Why now?", deckId: deck.id })
  await insertReading(device.database)
  await openJournal()
  await selectFilter("All decks", "Moss")

  await openTab("Decks")
  await pressButton(/^Moss/)
  await pressButton("More actions")
  await pressButton("Delete")
  await pressButton("Delete deck")
  await openTab("Journal")
  await pressButton("Moss")

  expect(await screen.findByRole("radio", { name: "Moss, Not in your collection" })).toBeChecked()
  expect(screen.getByText("Why now?")).toBeOnTheScreen()
})

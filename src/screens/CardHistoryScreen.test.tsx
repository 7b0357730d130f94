import { waitFor, screen } from "@testing-library/react-native"

import { putRecords } from "@/lib/records/storage"
import { buildConflictCopy } from "@/lib/records/version"
import { insertDeck, insertDeckCard, insertReading } from "@test/database"
import { fillField } from "@test/editor"
import { buildCard } from "@test/factories"
import {
  createTestDevice,
  openTab,
  pressButton,
  renderApp,
  restartApp,
  type TestDevice,
} from "@test/renderApp"
import { insertPastReadings } from "@test/statistics"

const MEANING_LABEL = "What does this card mean to you?"

let device: TestDevice
let deckId: string

beforeEach(async () => {
  device = await createTestDevice()
  const deck = await insertDeck(device.database, {
    name: "Moss",
    kind: "oracle",
    cardSystem: "custom",
  })
  deckId = deck.id
  await insertDeckCard(device.database, { deckId, name: "Otter" })
})

function buildDraw(name: string, fields = {}) {
  return buildCard({ name, cardKey: null, ...fields })
}

async function openCard(): Promise<void> {
  await renderApp(device)
  await openTab("Decks")
  await pressButton(/Moss/)
  await pressButton(/^Otter/)
  await screen.findByRole("heading", { name: "Otter" })
}

async function enterNewName(name: string): Promise<void> {
  await pressButton("More actions")
  await pressButton("Rename")
  await fillField("Card name", name)
}

it("shows the card's own note in place of the reading's text", async () => {
  const cards = [buildDraw("Otter", { note: "Play first" })]
  await insertReading(device.database, { deckId, cards, interpretation: "<p>A long day</p>" })

  await openCard()

  expect(await screen.findByText("Play first")).toBeOnTheScreen()
})

it("shows a saved meaning", async () => {
  await openCard()
  await pressButton("Write it down")
  await fillField(MEANING_LABEL, "Float")

  await pressButton("Save")

  expect(await screen.findByText("Float")).toBeOnTheScreen()
})

it("restores an unsaved meaning after a restart", async () => {
  await openCard()
  await pressButton("Write it down")
  await fillField(MEANING_LABEL, "Float")

  await restartApp(device)

  expect(await screen.findByDisplayValue("Float")).toBeOnTheScreen()
})

it("shows the readings of both cards after a merge", async () => {
  await insertReading(device.database, { deckId, cards: [buildDraw("Otter")] })
  await insertReading(device.database, { deckId, cards: [buildDraw("Sea Otter")] })
  await openCard()
  await enterNewName("Sea Otter")

  await pressButton("Merge the cards")

  expect(await screen.findByText(/^Drawn twice/)).toBeOnTheScreen()
})

it("reports a failed rename", async () => {
  await openCard()
  await enterNewName("Sea Otter")
  device.services.sqlStorage.setFailingStatementPattern(/into "records"/)

  await pressButton("Rename")

  expect(await screen.findByRole("alert")).toHaveTextContent(/nothing has changed/)
})

it("removes a card that no reading uses", async () => {
  await openCard()
  await pressButton("More actions")

  await pressButton("Remove from deck")

  expect(await screen.findByText(/^Cards appear here/)).toBeOnTheScreen()
})

it("returns to the first card from the page of a card drawn with it", async () => {
  const cards = [buildDraw("Otter"), buildDraw("Heron", { order: 1 })]
  await insertPastReadings(device.database, [1, 2], { deckId, cards })
  await openCard()
  await pressButton("This card’s patterns")
  await pressButton("Heron, twice")
  await screen.findByRole("heading", { name: "Heron" })

  await pressButton("Back")

  expect(await screen.findByRole("heading", { name: "Otter" })).toBeOnTheScreen()
})

it("shows the conflict notice until it is dismissed", async () => {
  const entry = await insertDeckCard(device.database, { deckId, name: "Otter", meaning: "Play" })
  await putRecords(device.database, [buildConflictCopy(entry)])
  await openCard()
  await screen.findByText("Changed in two places")

  await pressButton("Dismiss")

  await waitFor(() => expect(screen.queryByText("Changed in two places")).toBeNull())
})

it("shows why an entry was rejected", async () => {
  const entry = await insertDeckCard(device.database, { deckId, name: "Otter", meaning: "Play" })
  await putRecords(device.database, [{ ...entry, syncState: "failed" }])

  await openCard()

  expect(await screen.findByText(/Your account didn’t accept this/)).toBeOnTheScreen()
})

import { act, screen } from "@testing-library/react-native"

import { createDevice } from "@/lib/account/device"
import { loadSession } from "@/lib/account/store"
import { setUpInMemoryServer, signInAndSync } from "@test/account"
import { insertDeck, insertReading } from "@test/database"
import { enterCards, openNewReading, submitReading } from "@test/editor"
import { buildCard } from "@test/factories"
import {
  createTestDevice,
  openTab,
  pressButton,
  pressRadio,
  renderApp,
  type TestDevice,
} from "@test/renderApp"
import { buildCatalogCard, insertPastReadings } from "@test/statistics"
import { startTestSession } from "@test/sync/SyncDevice"

let device: TestDevice

beforeEach(async () => {
  device = await createTestDevice()
})

async function renderStatistics(): Promise<void> {
  await renderApp(device)
  await openTab("Patterns")
}

it("replaces the empty state with the most drawn card once the third reading is saved", async () => {
  await insertPastReadings(device.database, [1, 2, 31])
  await renderStatistics()
  await screen.findByText(/^One more reading/)

  await openNewReading()
  await enterCards("tower")
  await submitReading(device)
  await pressButton("Back")

  expect(await screen.findByRole("button", { name: /Seen most often.*The Star/ })).toBeOnTheScreen()
})

it("shows a significant card under “Keeps returning”, with its expected count", async () => {
  const deck = await insertDeck(device.database)
  await insertPastReadings(device.database, [0, 1, 2], { deckId: deck.id })

  await renderStatistics()

  expect(await screen.findByText("Keeps returning")).toBeOnTheScreen()
  expect(screen.getByText("Drawn 3 times, where chance might not bring it once.")).toBeOnTheScreen()
})

it("gives counts and no claim for a deck of unknown size", async () => {
  await insertPastReadings(device.database, [0, 1, 2], { deckNameText: "Borrowed" })

  await renderStatistics()

  expect(await screen.findByText("Drawn 3 times in 3 readings.")).toBeOnTheScreen()
  expect(screen.queryByText(/Keeps returning|chance/)).toBeNull()
})

it("has a text alternative for each chart", async () => {
  await insertPastReadings(device.database, [1, 1, 1], { deckNameText: "Borrowed" })
  await insertReading(device.database, {
    cards: [buildCatalogCard("ace_of_cups", { reversed: true })],
  })

  await renderStatistics()

  expect(await screen.findByText("1 of 4 cards")).toBeOnTheScreen()
  expect(
    screen.getByLabelText("Cups, 25% of your tarot cards, 18% of a full deck"),
  ).toBeOnTheScreen()
  expect(screen.getByLabelText("Borrowed, 3 cards")).toBeOnTheScreen()
  expect(screen.getByLabelText(/7.*, 3 readings; .*8.*, 1 reading$/)).toBeOnTheScreen()
})

it("shows no frequency while no card has repeated", async () => {
  for (const cardKey of ["the_sun", "the_moon", "the_fool"] as const) {
    await insertReading(device.database, { cards: [buildCatalogCard(cardKey)] })
  }

  await renderStatistics()

  await screen.findByRole("heading", { name: "Recently drawn" })
  expect(screen.queryByText("once", { includeHiddenElements: true })).toBeNull()
})

it("shows no chart of one value", async () => {
  await insertPastReadings(device.database, [0, 0, 0], { cards: [buildCard({ reversed: true })] })

  await renderStatistics()

  await screen.findByText("Seen most often")
  expect(screen.queryByRole("heading", { name: /Suits|Reversed|Readings by/ })).toBeNull()
})

it("counts the dormant readings that it omits", async () => {
  await insertPastReadings(device.database, [0, 31, 90])

  await renderStatistics()

  expect(await screen.findByText("2 resting readings left out")).toBeOnTheScreen()
})

it("explains an empty state if the readings have a querent", async () => {
  await insertPastReadings(device.database, [0, 1, 2], { querent: "Ines" })

  await renderStatistics()

  expect(await screen.findByText(/Readings for others stay out/)).toBeOnTheScreen()
})

it("shows the readings of a selected querent", async () => {
  await insertPastReadings(device.database, [0, 1, 2])
  await insertPastReadings(device.database, [0, 1], { querent: "Ines" })
  await renderStatistics()

  await pressButton("For me")
  await pressRadio("For Ines")

  expect(await screen.findByText("2 readings · 2 cards")).toBeOnTheScreen()
})

it("opens the Paywall for a longer range on the free tier", async () => {
  await insertPastReadings(device.database, [0])
  await renderStatistics()

  await pressRadio("Year, with Premium")

  expect(await screen.findByText("Keep every page awake")).toBeOnTheScreen()
})

it("includes older readings in a longer range on the premium tier", async () => {
  device = await createTestDevice({ isPremium: true })
  await insertPastReadings(device.database, [0, 40, 200])
  await renderStatistics()

  await pressRadio("Year")

  expect(await screen.findByText("3 readings · 3 cards")).toBeOnTheScreen()
})

it("filters by deck", async () => {
  await insertPastReadings(device.database, [0, 1, 2])
  await insertReading(device.database, {
    deckNameText: "Borrowed",
    cards: [buildCard(), buildCard()],
  })
  await renderStatistics()

  await pressButton("All decks")
  await pressRadio(/Borrowed/)

  expect(await screen.findByText("1 reading · 2 cards")).toBeOnTheScreen()
})

it("offers all time when only the range has too few readings", async () => {
  device = await createTestDevice({ isPremium: true })
  await insertPastReadings(device.database, [0, 40, 400])
  await renderStatistics()

  await pressButton("Show all time")

  expect(await screen.findByText("3 readings · 3 cards")).toBeOnTheScreen()
})

it("lists the sixth deck after Show all", async () => {
  for (const deckNameText of ["A", "A", "B", "B", "C", "C", "D", "D", "E", "E", "F"]) {
    await insertReading(device.database, { deckNameText })
  }
  await renderStatistics()

  await pressButton("Show all 6 decks")

  expect(screen.getByLabelText("F, 1 card")).toBeOnTheScreen()
})

describe("with accounts", () => {
  const server = setUpInMemoryServer()

  it("does not show one user's deck filter to the next", async () => {
    device = await createTestDevice({ apiUrl: server.url })
    await insertReading(device.database, { deckNameText: "Borrowed" })
    await signInAndSync(device)
    await renderStatistics()
    await pressButton("All decks")
    await pressRadio(/Borrowed/)
    const authDevice = createDevice(device.services, device.database)

    await startTestSession(authDevice, "other@example.com")
    await act(() => loadSession(authDevice))

    await screen.findByText(/^3 more readings/)
    expect(screen.queryByText("Borrowed")).toBeNull()
  })
})

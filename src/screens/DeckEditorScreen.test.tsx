import { screen, userEvent } from "@testing-library/react-native"

import { listDecks } from "@/lib/records/collectionStorage"
import { putDraft } from "@/lib/records/drafts/storage"
import type { DeckContent } from "@/lib/records/schemas/deck"
import { insertDeck, insertDecks, insertReading } from "@test/database"
import { fillField } from "@test/editor"
import { GUEST_SCOPE } from "@test/factories"
import {
  createTestDevice,
  openTab,
  pressButton,
  pressRadio,
  renderApp,
  restartApp,
  type TestDevice,
} from "@test/renderApp"

const PAYWALL_TITLE = "Keep every page awake"

let device: TestDevice

beforeEach(async () => {
  device = await createTestDevice()
})

async function openDecks(): Promise<void> {
  await renderApp(device)
  await openTab("Decks")
}

async function startNewDeck(name: string): Promise<void> {
  await openDecks()
  await pressButton("Add a deck")
  await fillField("Deck name", name)
}

async function saveAndReadDeck(): Promise<DeckContent | undefined> {
  await pressButton("Save")
  await screen.findByRole("heading", { name: "Decks" })
  const [deck] = await listDecks(device.database, GUEST_SCOPE)
  return deck?.content
}

describe("a new deck", () => {
  it("takes the name and card system of a deck that only readings have", async () => {
    await insertReading(device.database, { deckNameText: "Blue Owl", cardSystem: "lenormand" })
    await startNewDeck("blu")

    await pressButton("Blue Owl")

    expect(await saveAndReadDeck()).toMatchObject({
      name: "Blue Owl",
      kind: "oracle",
      cardSystem: "lenormand",
    })
  })

  it("stores a tarot deck's card system, majors-only count, notes and photo", async () => {
    await startNewDeck("Moss")
    await pressRadio("Thoth")
    await userEvent.press(screen.getByRole("switch", { name: "Major arcana only" }))
    await fillField("Notes", "A gift")
    await pressButton("Gallery")
    await screen.findByRole("button", { name: /remove photo/i })

    expect(await saveAndReadDeck()).toMatchObject({
      name: "Moss",
      cardSystem: "thoth",
      cardCount: 22,
      notes: "A gift",
      photos: [{ order: 0 }],
    })
  })

  it("gives an oracle deck the custom card system and the typed card count", async () => {
    await startNewDeck("Moss")
    await openTab("Oracle")
    await fillField("Number of cards", "44")

    expect(await saveAndReadDeck()).toMatchObject({
      kind: "oracle",
      cardSystem: "custom",
      cardCount: 44,
    })
  })

  it("takes its kind from its name", async () => {
    await startNewDeck("Moss Oracle")

    expect(await saveAndReadDeck()).toMatchObject({ kind: "oracle", cardSystem: "custom" })
  })

  it("keeps a chosen card system when the name changes", async () => {
    await startNewDeck("Moss")
    await pressRadio("Thoth")

    await fillField("Deck name", "Moss Oracle")

    expect(await saveAndReadDeck()).toMatchObject({ kind: "tarot", cardSystem: "thoth" })
  })

  it("stores the added and the still typed themes, but not a removed one", async () => {
    await startNewDeck("Moss")
    await fillField("Themes", "calm, sea")
    await pressButton("Add theme")
    await pressButton("Remove calm")
    await fillField("Themes", "winter")

    expect(await saveAndReadDeck()).toMatchObject({ themes: ["sea", "winter"] })
  })

  it("shows the wish list after saving a wished deck", async () => {
    await startNewDeck("Moss")
    await openTab("Wish list")

    await pressButton("Save")

    expect(await screen.findByRole("tab", { name: "Wish list · 1" })).toBeSelected()
  })

  it("reports an empty name at its field", async () => {
    await startNewDeck(" ")

    await pressButton("Save")

    expect(await screen.findByRole("alert")).toHaveTextContent("This can’t be empty.")
  })

  it("keeps the form after a failed save", async () => {
    await startNewDeck("Moss")
    device.services.sqlStorage.setFailingStatementPattern(/into "records"/)

    await pressButton("Save")

    expect(await screen.findByRole("alert")).toHaveTextContent(/couldn’t be saved/)
    expect(screen.getByDisplayValue("Moss")).toBeOnTheScreen()
  })

  it("restores the draft after a restart", async () => {
    await startNewDeck("Moss")

    await restartApp(device)

    expect(await screen.findByDisplayValue("Moss")).toBeOnTheScreen()
  })

  it("asks before discarding changes", async () => {
    await startNewDeck("Moss")

    await pressButton("Close")

    expect(await screen.findByText("Finish this later?")).toBeOnTheScreen()
  })

  it("opens the Paywall on Save if the limit was reached while the draft was stored", async () => {
    await startNewDeck("Moss")
    await insertDecks(device.database, 5)
    await restartApp(device)

    await pressButton("Save")

    expect(await screen.findByText(PAYWALL_TITLE)).toBeOnTheScreen()
  })
})

describe("a stored deck", () => {
  beforeEach(async () => {
    const deck = await insertDeck(device.database, { name: "Moss" })
    await insertReading(device.database, { deckId: deck.id })
    await openDecks()
    await pressButton(/Moss/)
    await pressButton("Edit")
  })

  it("shows its new name on its readings", async () => {
    await fillField("Deck name", "Fern")
    await pressButton("Save")
    await pressButton("Back")

    await openTab("Home")

    expect(await screen.findByText(/· Fern$/)).toBeOnTheScreen()
  })

  it("leaves its stored name on its readings when deleted", async () => {
    await fillField("Deck name", "Unsaved name")
    await pressButton("Delete")
    await pressButton("Delete deck")
    await screen.findByText("A shelf for your decks")

    await openTab("Home")

    expect(await screen.findByText(/· Moss$/)).toBeOnTheScreen()
  })
})

it.each([
  [5, "Read with this deck"],
  [6, PAYWALL_TITLE],
])("with %i decks on the free tier, Mark as acquired shows %j", async (deckCount, expectedText) => {
  await insertDecks(device.database, deckCount - 1)
  await insertDeck(device.database, { name: "Moss", status: "wished" })
  await openDecks()
  await openTab("Wish list · 1")
  await pressButton(/Moss/)
  await pressButton("Edit")

  await pressButton("Mark as acquired")

  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

it("saves a draft from schema version 1", async () => {
  const values = {
    ...{ name: "Moss", kind: "tarot", status: "owned", cardSystem: "thoth", cardCount: "" },
    ...{ isMajorsOnly: false, themes: [], themeInput: "", notes: "", photos: [] },
  }
  const draft = { id: "0b0f6d4e-6a55-4c0e-9d53-0c1f4f3a7e21", baseVersion: null, values }
  await putDraft(device.database, { ownerId: "guest", recordType: "deck" }, draft)

  await renderApp(device)

  expect(await saveAndReadDeck()).toMatchObject({ name: "Moss", author: null, suitNames: null })
})

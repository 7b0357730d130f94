import { screen, userEvent } from "@testing-library/react-native"

import { insertDeck, insertReading } from "@test/database"
import {
  chooseSpread,
  enterCards,
  fillField,
  openCardOptions,
  openCardPicker,
  openNewPosition,
  renderNewReading,
  submitCardLine,
  submitReading,
} from "@test/editor"
import { buildCard } from "@test/factories"
import {
  createTestDevice,
  pressButton,
  pressRadio,
  restartApp,
  type TestDevice,
} from "@test/renderApp"

const ORACLE_DECK = { name: "Tide Oracle", kind: "oracle", cardSystem: "custom" } as const

async function renderThreeCardPicker(): Promise<TestDevice> {
  const device = await renderNewReading()
  await chooseSpread("Three cards")
  await screen.findByText(/^Several at once/)
  return device
}

describe("adding cards", () => {
  it("moves to the next empty slot after a pick", async () => {
    await renderThreeCardPicker()
    await fillField("Card name", "thre")

    await pressButton(/^Three of Cups/)

    expect(screen.getByRole("heading", { name: "Present" })).toBeOnTheScreen()
    expect(screen.getByText("Card 2 of 3")).toBeOnTheScreen()
    expect(screen.getByLabelText("Card name")).toHaveDisplayValue("")
  })

  it("fills three slots from one line and closes", async () => {
    const device = await renderThreeCardPicker()
    await fillField("Card name", "3oC, XVI rx, HP")
    await screen.findByText("The Tower, reversed")

    await pressButton("Add 3 cards")

    expect(screen.queryByLabelText("Card name")).toBeNull()
    expect((await submitReading(device)).cards).toMatchObject([
      { position: "Past", cardKey: "three_of_cups", reversed: false },
      { position: "Present", cardKey: "the_tower", reversed: true },
      { position: "Future", cardKey: "the_high_priestess", reversed: false },
    ])
  })

  it("adds a line with an ambiguous entry only after a choice", async () => {
    await renderThreeCardPicker()
    await fillField("Card name", "XIX, Emp rx, HP")
    expect(screen.getByRole("button", { name: "Add 3 cards" })).toBeDisabled()

    await pressRadio("The Emperor")
    await pressButton("Add 3 cards")

    expect(
      await screen.findByRole("button", { name: "Present, The Emperor, reversed" }),
    ).toBeOnTheScreen()
  })

  it("puts a card and its remark in the position that is typed before it", async () => {
    const device = await renderThreeCardPicker()

    await submitCardLine("future: XIX - warm")
    await pressButton("Close")

    expect((await submitReading(device)).cards).toMatchObject([
      { order: 2, position: "Future", name: "The Sun", note: "warm" },
    ])
  })

  it("draws a distinct card for each empty position", async () => {
    const device = await renderThreeCardPicker()

    await pressButton("Draw for me")

    expect(new Set((await submitReading(device)).cards.map(card => card.cardKey)).size).toBe(3)
  })

  it("corrects a name in place and keeps the reversal", async () => {
    const device = await renderNewReading()
    await enterCards("Herno rx")
    await openCardOptions(/Herno, reversed$/)
    await pressButton("Correct the name")
    expect(await screen.findByLabelText("Card name")).toHaveDisplayValue("Herno")

    await submitCardLine("Heron")

    expect((await submitReading(device)).cards).toMatchObject([{ name: "Heron", reversed: true }])
  })

  it("picks a reversed card by suit, without typing", async () => {
    await renderNewReading()
    await openCardPicker()

    await pressRadio("Swords")
    await pressButton("Add “Two of Swords” reversed")

    expect(
      await screen.findByRole("button", { name: "Card 1, Two of Swords, reversed" }),
    ).toBeOnTheScreen()
  })

  it("keeps text as written on request", async () => {
    const device = await renderNewReading()
    await openCardPicker()
    await fillField("Card name", "The Sun")

    await pressButton("Add “The Sun” as written")

    expect((await submitReading(device)).cards).toMatchObject([
      { name: "The Sun", cardKey: null, isFreeText: true },
    ])
  })

  it("keeps a typed second deck for the next card, also after a restart", async () => {
    const device = await createTestDevice()
    await insertDeck(device.database, ORACLE_DECK)
    await renderNewReading(device)
    await openCardPicker()
    await pressButton("Take from another deck")
    await fillField("Deck name", "Borrowed Tarot")
    await userEvent.press(screen.getByRole("checkbox", { name: "Add it to my collection" }))
    await pressButton("Done")
    await submitCardLine("tower")

    await restartApp(device)
    await openNewPosition()
    await submitCardLine("sun")

    const secondDeck = { deckId: null, deckNameText: "Borrowed Tarot", cardSystem: "rider_waite" }
    expect((await submitReading(device)).cards).toMatchObject([
      { cardKey: "the_tower", ...secondDeck },
      { cardKey: "the_sun", ...secondDeck },
    ])
  })

  it("keeps each card's deck when the reading's deck is changed and back", async () => {
    const device = await createTestDevice()
    const oracle = await insertDeck(device.database, ORACLE_DECK)
    await insertDeck(device.database, { name: "Lantern" })
    await renderNewReading(device)
    await enterCards("Strength")
    await openNewPosition()
    await pressButton("Take from another deck")
    await pressRadio("Tide Oracle")
    await submitCardLine("Strength")

    await pressButton("Choose a deck")
    await pressRadio("Tide Oracle")
    await pressButton("Deck, Tide Oracle")
    await pressRadio("Lantern")

    expect((await submitReading(device)).cards).toMatchObject([
      { cardKey: "strength", deckId: null },
      { cardKey: null, deckId: oracle.id },
    ])
  })

  it("lists an oracle deck's learned cards with their counts, and no catalog", async () => {
    const device = await createTestDevice()
    const oracle = await insertDeck(device.database, ORACLE_DECK)
    const content = {
      deckId: oracle.id,
      question: "Earlier",
      cards: [buildCard({ name: "Heron", cardKey: null })],
    }
    await insertReading(device.database, content)
    await insertReading(device.database, content)
    await renderNewReading(device)

    await openCardPicker()

    expect(await screen.findByRole("button", { name: /^Heron.*Drawn twice/ })).toBeOnTheScreen()
    expect(screen.queryByRole("radio", { name: "Cups" })).toBeNull()
  })
})

describe("text that has not been added", () => {
  async function renderTypedName(): Promise<TestDevice> {
    const device = await renderNewReading()
    await openCardPicker()
    await fillField("Card name", "The Heron")
    return device
  }

  it("stays after Close and Keep editing", async () => {
    await renderTypedName()

    await pressButton("Close")
    await pressButton("Keep editing")

    expect(screen.getByLabelText("Card name")).toHaveDisplayValue("The Heron")
  })

  it("leaves the reading unchanged after Discard", async () => {
    await renderTypedName()

    await pressButton("Close")
    await pressButton("Discard")
    await pressButton("Close")

    expect(await screen.findByRole("button", { name: "New reading" })).toBeOnTheScreen()
  })

  it("returns after the process is killed", async () => {
    const device = await renderTypedName()

    await restartApp(device)

    expect(await screen.findByLabelText("Card name")).toHaveDisplayValue("The Heron")
  })
})

it("closes when an empty line is submitted", async () => {
  await renderThreeCardPicker()

  await submitCardLine("")

  expect(screen.queryByLabelText("Card name")).toBeNull()
})

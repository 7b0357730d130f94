import { screen } from "@testing-library/react-native"

import { insertDeck, insertReading } from "@test/database"
import {
  chooseSpread,
  enterCards,
  fillField,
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
  await openCardPicker()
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

  it("takes a position that is typed before the card", async () => {
    await renderNewReading()

    await enterCards("Advice: XIX")

    expect(await screen.findByRole("button", { name: "Advice, The Sun" })).toBeOnTheScreen()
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
    await fillField("Card name", "HP")

    await pressButton("Add “HP” as written")

    expect((await submitReading(device)).cards).toMatchObject([{ name: "HP", cardKey: null }])
  })

  it("appends a card from a second deck", async () => {
    const device = await createTestDevice()
    const oracle = await insertDeck(device.database, ORACLE_DECK)
    await insertDeck(device.database)
    await renderNewReading(device)
    await enterCards("Strength")

    await openNewPosition()
    await pressButton("Take from another deck")
    await pressRadio("Tide Oracle")
    await submitCardLine("Strength")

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

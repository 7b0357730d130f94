import { screen, userEvent } from "@testing-library/react-native"

import { insertDeck, insertReading } from "@test/database"
import {
  enterCards,
  fillField,
  openCardPicker,
  renderNewReading,
  submitCardLine,
  submitReading,
} from "@test/editor"
import { buildCard } from "@test/factories"
import { createTestDevice, pressButton, pressRadio, type TestDevice } from "@test/renderApp"

const ORACLE_DECK = { name: "Tide Oracle", kind: "oracle", cardSystem: "custom" } as const

async function renderThreeCardPicker(): Promise<TestDevice> {
  const device = await renderNewReading()
  await pressRadio("Three cards")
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

  it("asks before closing on a line that has not been added", async () => {
    await renderThreeCardPicker()
    await fillField("Card name", "3oC, XVI rx")

    await pressButton("Close")
    await pressButton("Keep editing")

    expect(screen.getByLabelText("Card name")).toHaveDisplayValue("3oC, XVI rx")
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

    await pressButton("Add a card")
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

describe("changing a card", () => {
  async function renderCardOptions(): Promise<TestDevice> {
    const device = await renderThreeCardPicker()
    await submitCardLine("XVII, XVIII, XIX")
    await pressButton("Present, The Moon")
    return device
  }

  it("reverses it", async () => {
    await renderCardOptions()

    await userEvent.press(await screen.findByRole("switch", { name: "Reversed" }))
    await pressButton("Done")

    expect(
      await screen.findByRole("button", { name: "Present, The Moon, reversed" }),
    ).toBeOnTheScreen()
  })

  it("relabels its position", async () => {
    await renderCardOptions()

    await fillField("Position", "What I avoid")
    await pressButton("Done")

    expect(await screen.findByRole("button", { name: "What I avoid, The Moon" })).toBeOnTheScreen()
  })

  it("blocks Save while its position is too long", async () => {
    await renderCardOptions()
    await fillField("Position", "a".repeat(61))
    await pressButton("Done")

    await pressButton("Save")

    expect(await screen.findByText("A position can have up to 60 characters.")).toBeOnTheScreen()
  })

  it("replaces it", async () => {
    await renderCardOptions()

    await pressButton("Choose a different card")
    await submitCardLine("AoW")

    expect(await screen.findByRole("button", { name: "Present, Ace of Wands" })).toBeOnTheScreen()
  })

  it("moves it while the positions stay", async () => {
    const device = await renderCardOptions()

    await pressButton("Move earlier")
    await pressButton("Done")

    expect((await submitReading(device)).cards).toMatchObject([
      { position: "Past", name: "The Moon" },
      { position: "Present", name: "The Star" },
      { position: "Future", name: "The Sun" },
    ])
  })

  it("removes it while the other cards keep their order values", async () => {
    const device = await renderCardOptions()

    await pressButton("Remove card")

    expect((await submitReading(device)).cards).toMatchObject([
      { order: 0, name: "The Star" },
      { order: 2, name: "The Sun" },
    ])
  })
})

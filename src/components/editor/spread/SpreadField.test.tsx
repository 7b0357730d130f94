import { fireEvent, screen } from "@testing-library/react-native"

import * as cardFaceModule from "@/components/cards/CardFace"
import {
  chooseSpread,
  enterCards,
  fillField,
  renderNewReading,
  submitCardLine,
  submitReading,
} from "@test/editor"
import { pressButton, pressRadio, restartApp, type TestDevice } from "@test/renderApp"

async function renderThreeCards(): Promise<TestDevice> {
  const device = await renderNewReading()
  await enterCards("XVII, XVIII, XIX")
  return device
}

afterEach(() => jest.restoreAllMocks())

describe("a card's note", () => {
  it("survives a restart and appears with its card in the detail", async () => {
    const device = await renderThreeCards()
    await pressButton("Previous card")
    await fillField("Note on The Sun", "Go outside")

    await restartApp(device)
    await submitReading(device)

    expect(screen.getByRole("button", { name: /Future.*The Sun.*Go outside/ })).toBeOnTheScreen()
  })

  it("renders no card face while it is typed", async () => {
    const renderFace = jest.spyOn(cardFaceModule, "CardFace")
    await renderThreeCards()
    await screen.findByText(/^After a hard stretch/)
    expect(renderFace).toHaveBeenCalled()
    renderFace.mockClear()

    for (const text of ["H", "Ho", "Hope"]) await fillField("Note on The Star", text)

    expect(renderFace).not.toHaveBeenCalled()
  })

  it("is selected again when its length blocks Save", async () => {
    await renderThreeCards()
    await fillField("Note on The Star", "a".repeat(1001))
    await pressButton("Next card")

    await pressButton("Save")

    expect(
      await screen.findByText("A card’s note can have up to 1,000 characters."),
    ).toBeOnTheScreen()
    expect(screen.getByText("1001 / 1000")).toBeOnTheScreen()
  })

  it("requires a confirmation before its card is removed", async () => {
    await renderThreeCards()
    await fillField("Note on The Star", "Hope")
    await pressButton("Card options")

    await pressButton("Remove card")

    expect(screen.getByText("Remove this card and its note?")).toBeOnTheScreen()
  })
})

it("continues in the card picker after a Celtic cross is chosen", async () => {
  const device = await renderNewReading()

  await chooseSpread("Celtic cross")
  await submitCardLine("AoC, 2oC, 3oC, 4oC, 5oC, 6oC, 7oC, 8oC, 9oC, 10oC")

  expect((await submitReading(device)).cards.at(-1)).toMatchObject({
    position: "Where it leads",
    name: "Ten of Cups",
  })
})

it("fills one position on a double tap in the card picker", async () => {
  await renderNewReading()
  await chooseSpread("Three cards")
  const row = await screen.findByRole("button", { name: /^The Fool/ })
  jest.spyOn(Date, "now").mockReturnValue(Date.now())

  await fireEvent.press(row)
  await fireEvent.press(screen.getByRole("button", { name: /^The Fool/ }))

  expect(screen.getByText("Card 2 of 3")).toBeOnTheScreen()
})

it("adds a clarifier for the selected position", async () => {
  const device = await renderThreeCards()
  await pressButton("Present, The Moon")

  await pressButton("Add an extra card")
  await pressButton(/^Clarifier for Present/)
  await submitCardLine("AoW")

  expect(await submitReading(device)).toMatchObject({
    type: "three",
    cards: [{}, {}, {}, { order: 3, position: "Clarifier for Present", name: "Ace of Wands" }],
  })
})

it("stores a starter and the answer of a Yes / No reading", async () => {
  const device = await renderNewReading()
  await chooseSpread("Yes / No")

  await pressButton("Am I ready?")
  await enterCards("XIX")
  await pressRadio("Unclear")

  expect(await submitReading(device)).toMatchObject({ question: "Am I ready?", answer: "unclear" })
})

it("offers a typed spread name again after another spread was chosen", async () => {
  const device = await renderThreeCards()
  await chooseSpread("Custom spread")
  await fillField("Name of the spread", "Crossroads")
  await chooseSpread("Horseshoe, 7 cards")

  await chooseSpread("Crossroads, 3 cards")

  expect(await submitReading(device)).toMatchObject({
    type: "custom",
    customTypeLabel: "Crossroads",
  })
})

it("keeps every position of a zoomed Grand Tableau accessible", async () => {
  await renderNewReading()
  await chooseSpread(/^Grand Tableau 9/)

  await pressButton("Zoom in")

  expect(screen.getByRole("button", { name: "Show the whole spread" })).toBeOnTheScreen()
  expect(screen.getAllByRole("button", { name: /, Choose a card$/ })).toHaveLength(36)
})

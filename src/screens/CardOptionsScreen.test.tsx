import { screen, userEvent } from "@testing-library/react-native"

import {
  enterCards,
  fillField,
  openCardOptions,
  renderNewReading,
  submitCardLine,
  submitReading,
} from "@test/editor"
import { pressButton, type TestDevice } from "@test/renderApp"

async function renderCardOptions(): Promise<TestDevice> {
  const device = await renderNewReading()
  await enterCards("XVII, XVIII, XIX")
  await openCardOptions("Present, The Moon")
  return device
}

it("reverses the card", async () => {
  await renderCardOptions()

  await userEvent.press(await screen.findByRole("switch", { name: "Reversed" }))
  await pressButton("Done")

  expect(
    await screen.findByRole("button", { name: "Present, The Moon, reversed" }),
  ).toBeOnTheScreen()
})

it("relabels the position", async () => {
  await renderCardOptions()

  await fillField("Position", "What I avoid")
  await pressButton("Done")

  expect(await screen.findByRole("button", { name: "What I avoid, The Moon" })).toBeOnTheScreen()
})

it("blocks Save while the position is too long", async () => {
  await renderCardOptions()
  await fillField("Position", "a".repeat(61))
  await pressButton("Done")

  await pressButton("Save")

  expect(await screen.findByText("A position can have up to 60 characters.")).toBeOnTheScreen()
})

it("replaces the card", async () => {
  await renderCardOptions()

  await pressButton("Choose a different card")
  await submitCardLine("AoW")

  expect(await screen.findByRole("button", { name: "Present, Ace of Wands" })).toBeOnTheScreen()
})

it("moves the card while the positions stay", async () => {
  const device = await renderCardOptions()

  await pressButton("Move earlier")
  await pressButton("Done")

  expect((await submitReading(device)).cards).toMatchObject([
    { position: "Past", name: "The Moon" },
    { position: "Present", name: "The Star" },
    { position: "Future", name: "The Sun" },
  ])
})

it("removes the card while the other cards keep their order values", async () => {
  const device = await renderCardOptions()

  await pressButton("Remove card")

  expect((await submitReading(device)).cards).toMatchObject([
    { order: 0, name: "The Star" },
    { order: 2, name: "The Sun" },
  ])
})

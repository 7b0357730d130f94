import { screen, userEvent } from "@testing-library/react-native"
import { v4 as createUuid } from "uuid"

import { createGrid } from "@/lib/spreads/shapes"
import { listSpreads, saveSpread } from "@/lib/spreads/storage"
import { insertReading } from "@test/database"
import { fillField, renderNewReading } from "@test/editor"
import { buildCard, GUEST_SCOPE } from "@test/factories"
import {
  createTestDevice,
  pressButton,
  pressRadio,
  renderApp,
  restartApp,
  type TestDevice,
} from "@test/renderApp"

/** Opens the spread chooser on a phone with a two-card spread for each of `names`. */
async function renderChooser(...names: string[]): Promise<TestDevice> {
  const device = await createTestDevice()
  for (const name of names) {
    const content = { name, layout: createGrid(2), notes: null }
    await saveSpread(device.database, { id: createUuid(), baseVersion: null, content }, GUEST_SCOPE)
  }
  await renderNewReading(device)
  await pressButton("Spread, Single card")
  return device
}

it("moves and turns a position without dragging, and applies the spread to the reading", async () => {
  const { database } = await renderChooser()
  await pressButton("Design one")
  await fillField("Name of the spread", "Fork")
  await fillField("Positions, one on each line", "Stay\nGo")

  await pressRadio("Card 2, Go")
  await pressButton("Move up")
  await userEvent.press(screen.getByRole("checkbox", { name: "Sideways" }))
  await pressButton("Save")

  expect(await screen.findByRole("button", { name: "Go, Choose a card" })).toBeOnTheScreen()
  expect((await listSpreads(database, GUEST_SCOPE))[0]?.content.layout).toMatchObject([
    { label: "Stay", y: 0, isSideways: false },
    { label: "Go", y: -0.2, isSideways: true },
  ])
})

it("reopens an unfinished spread after the process is killed", async () => {
  const device = await renderChooser()
  await pressButton("Design one")
  await fillField("Positions, one on each line", "Stay\nGo")

  await restartApp(device)

  expect(await screen.findByLabelText("Positions, one on each line")).toHaveDisplayValue(/Stay\sGo/)
})

it("rejects the name of another saved spread", async () => {
  await renderChooser("Fork")
  await pressButton("Design one")
  await fillField("Name of the spread", " fork")

  await pressButton("Save")

  expect(await screen.findByText("You already have a spread with this name.")).toBeOnTheScreen()
})

it("deletes every record that has the spread's name", async () => {
  const { database } = await renderChooser("Fork", "Fork")
  await pressButton("Edit Fork")

  await pressButton("Delete")
  await pressButton("Delete spread")

  expect(await screen.findByText(/^Design a spread once/)).toBeOnTheScreen()
  expect(await listSpreads(database, GUEST_SCOPE)).toEqual([])
})

describe("the spread of a saved reading", () => {
  async function renderDetail(
    cards = [buildCard({ position: "Stay" }), buildCard({ order: 2, position: "Jumper" })],
  ): Promise<TestDevice> {
    const device = await createTestDevice()
    await insertReading(device.database, {
      question: "Which way?",
      type: "custom",
      customTypeLabel: "Fork",
      layout: createGrid(2),
      cards,
    })
    await renderApp(device)
    await pressButton(/Which way/)
    return device
  }

  it("is saved without its extra card", async () => {
    const { database } = await renderDetail()

    await pressButton("Save to My spreads")
    await pressButton("Save")
    await screen.findByRole("button", { name: "Use this spread again" })

    expect(await listSpreads(database, GUEST_SCOPE)).toMatchObject([
      { content: { name: "Fork", layout: [{ label: "Stay" }, { label: null }] } },
    ])
  })

  it("is offered for a reading without cards", async () => {
    await renderDetail([])

    expect(await screen.findByRole("button", { name: "Save to My spreads" })).toBeOnTheScreen()
  })

  it("starts a new reading", async () => {
    await renderDetail()

    await pressButton("Use this spread again")

    expect(await screen.findByRole("button", { name: "Stay, Choose a card" })).toBeOnTheScreen()
  })
})

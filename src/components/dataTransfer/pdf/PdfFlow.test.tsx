import { screen } from "@testing-library/react-native"

import { insertReading } from "@test/database"
import { openDataTransfer, saveResult } from "@test/dataTransfer"
import { subtractDaysFromNow } from "@test/factories"
import { createTestDevice, pressButton, type TestDevice } from "@test/renderApp"

let device: TestDevice

beforeEach(async () => {
  device = await createTestDevice()
})

it("is not offered for an empty journal", async () => {
  await openDataTransfer(device)

  await screen.findByText("Bring your readings here")
  expect(screen.queryByRole("button", { name: "Make a PDF" })).toBeNull()
})

it("needs no choice for a journal of one year", async () => {
  await insertReading(device.database)
  await openDataTransfer(device)

  await pressButton("Make a PDF")

  expect(await saveResult(device)).toEqual(["Duskleaf.pdf"])
})

it("states that the book includes the private notes before it is shared", async () => {
  await insertReading(device.database, { notes: "By the window" })
  await openDataTransfer(device)

  await pressButton("Make a PDF")

  await screen.findByText("Your book is ready")
  expect(screen.getByText(/includes your private notes/)).toBeVisible()
})

it("is made for a chosen year of dormant readings", async () => {
  await insertReading(device.database)
  await insertReading(device.database, { occurredAt: subtractDaysFromNow(100) })
  await openDataTransfer(device)

  await pressButton("Make a PDF")
  await pressButton("2026, 1 reading")

  expect(await saveResult(device)).toEqual(["Duskleaf-2026.pdf"])
})

it("can be retried after a failure", async () => {
  await insertReading(device.database)
  jest.spyOn(device.services.documents, "createPdf").mockRejectedValueOnce(new Error("No space"))
  await openDataTransfer(device)
  await pressButton("Make a PDF")
  await screen.findByText("The PDF couldn’t be made")

  await pressButton("Retry")

  expect(await screen.findByText("Your book is ready")).toBeVisible()
})

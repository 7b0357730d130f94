import { screen, waitFor } from "@testing-library/react-native"

import { insertReading } from "@test/database"
import {
  createTestDevice,
  pressButton,
  pressElement,
  renderApp,
  type TestDevice,
} from "@test/renderApp"

let device: TestDevice
let documents: TestDevice["services"]["documents"]

beforeEach(async () => {
  device = await createTestDevice()
  documents = device.services.documents
  await insertReading(device.database, {
    question: "Stay?",
    occurredAt: "2027-01-05T20:00:00Z",
    notes: "SecretNotes",
    outcome: "SecretOutcome",
  })
})

async function openShareSheet(): Promise<void> {
  await renderApp(device)
  await pressButton(/Stay\?/)
  await pressButton("Share")
}

it("shares a dated PDF without private fields by default", async () => {
  await openShareSheet()

  await pressButton("Share as PDF")

  await waitFor(() =>
    expect(documents.getSharedFiles()).toMatchObject([{ name: "Duskleaf-2027-01-05.pdf" }]),
  )
  expect(documents.getPdfRequests()[0]?.html).not.toContain("Secret")
})

it("includes a selected field in that share only", async () => {
  await openShareSheet()

  await pressElement("checkbox", "Notes")
  await pressButton("Share as text")
  await pressButton("Share")
  await pressButton("Share as text")

  await waitFor(() =>
    expect(documents.getSharedTexts().map(text => text.match(/Secret\w+/g))).toEqual([
      ["SecretNotes"],
      null,
    ]),
  )
})

it("reports a failure to print", async () => {
  jest.spyOn(documents, "createPdf").mockRejectedValue(new Error("No space"))
  await openShareSheet()

  await pressButton("Share as PDF")

  expect(await screen.findByText("The PDF couldn’t be made")).toBeOnTheScreen()
})

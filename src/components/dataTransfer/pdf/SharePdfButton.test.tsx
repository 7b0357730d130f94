import { screen, waitFor } from "@testing-library/react-native"

import { insertReading } from "@test/database"
import { createTestDevice, pressButton, renderApp, type TestDevice } from "@test/renderApp"

async function shareReading(device: TestDevice): Promise<void> {
  await insertReading(device.database, { question: "Stay?", occurredAt: "2027-01-05T20:00:00Z" })
  await renderApp(device)
  await pressButton(/Stay\?/)
  await pressButton("Share as PDF")
}

it("shares a reading as a PDF that is named after its date", async () => {
  const device = await createTestDevice()

  await shareReading(device)

  await waitFor(() =>
    expect(device.services.documents.getSharedFiles()).toMatchObject([
      { name: "Duskleaf-2027-01-05.pdf", mimeType: "application/pdf" },
    ]),
  )
})

it("reports a failure to print", async () => {
  const device = await createTestDevice()
  jest.spyOn(device.services.documents, "createPdf").mockRejectedValue(new Error("No space"))

  await shareReading(device)

  expect(await screen.findByText("The PDF couldn’t be made")).toBeOnTheScreen()
})

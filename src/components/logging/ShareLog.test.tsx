import { screen } from "@testing-library/react-native"

import { createTestDevice, pressButton, renderApp, type TestDevice } from "@test/renderApp"

async function shareFromSettings(device: TestDevice): Promise<void> {
  await renderApp(device)
  await pressButton("Settings")
  await pressButton("Share the error log")
}

function readSharedTexts({ services }: TestDevice): string[] {
  return services.documents.getSharedFiles().map(file => Buffer.from(file.bytes).toString())
}

it("shares the log from Settings", async () => {
  const device = await createTestDevice()
  device.services.logger.logError("sync", "")

  await shareFromSettings(device)

  expect(readSharedTexts(device)).toEqual([
    expect.stringMatching(/^Duskleaf .+\n2027-01-08T09:00:00.000Z x1 sync string\n$/),
  ])
})

it("shows a notice for an empty log", async () => {
  await shareFromSettings(await createTestDevice())

  expect(await screen.findByText(/^Nothing has gone wrong/)).toBeOnTheScreen()
})

it("reports a failure to share", async () => {
  const device = await createTestDevice()
  device.services.logger.logError("sync", "")
  jest.spyOn(device.services.documents, "shareFile").mockRejectedValue(new Error())

  await shareFromSettings(device)

  expect(await screen.findByText(/^The log couldn’t be shared/)).toBeOnTheScreen()
})

it("shares the log while the database fails to open", async () => {
  const device = await createTestDevice()
  device.services.sqlStorage.setOpenFailing(true)
  await renderApp(device)

  await pressButton("Share the error log")

  expect(readSharedTexts(device)).toEqual([
    expect.stringContaining("x1 query Error databaseUnavailable"),
  ])
})

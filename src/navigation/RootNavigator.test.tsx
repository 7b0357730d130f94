import { act, screen, userEvent } from "@testing-library/react-native"

import { createDevice } from "@/lib/account/device"
import { invalidateSession, type InvalidSessionStatus } from "@/lib/account/session"
import { findSession } from "@/lib/account/storage"
import { loadSession } from "@/lib/account/store"
import { setUpInMemoryServer, signInAndSync } from "@test/account"
import { insertReading } from "@test/database"
import { fillField, renderNewReading } from "@test/editor"
import { createTestDevice, openTab, renderApp, restartApp, type TestDevice } from "@test/renderApp"

const server = setUpInMemoryServer()
let device: TestDevice

beforeEach(async () => {
  device = await createTestDevice({ apiUrl: server.url })
  await insertReading(device.database)
  await signInAndSync(device)
})

async function endSession(status: InvalidSessionStatus): Promise<void> {
  const accountDevice = createDevice(device.services, device.database)
  await invalidateSession(accountDevice, (await findSession(device.database))!, status)
  await act(() => loadSession(accountDevice))
}

it.each(["expired", "deletionDetected"] as const)(
  "restores a draft after the session status becomes %s",
  async status => {
    await renderNewReading(device)
    await fillField("Question", "Half written")

    await endSession(status)
    await restartApp(device)

    expect(await screen.findByLabelText("Question")).toHaveDisplayValue("Half written")
  },
)

it("clears the search text when the owner changes", async () => {
  await renderApp(device)
  await openTab("Journal")
  await userEvent.paste(await screen.findByRole("searchbox"), "secret")

  await endSession("deletionDetected")
  await openTab("Journal")

  expect(await screen.findByRole("searchbox")).toHaveDisplayValue("")
})

it("closes the editor when the owner changes, and lists its draft on Home", async () => {
  await renderNewReading(device)
  await fillField("Question", "Half written")

  await endSession("deletionDetected")

  expect(await screen.findByText(/Half written/)).toBeOnTheScreen()
  expect(screen.queryByLabelText("Question")).toBeNull()
})

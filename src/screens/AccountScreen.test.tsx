import { screen, userEvent } from "@testing-library/react-native"

import { createDevice } from "@/lib/auth/device"
import { EMAIL, renderAccount, setUpInMemoryServer, signInAndSync } from "@test/account"
import { insertReading } from "@test/database"
import { storePhoto } from "@test/photos"
import { createTestDevice, pressButton, renderApp, type TestDevice } from "@test/renderApp"
import { startTestSession } from "@test/sync/SyncDevice"

const server = setUpInMemoryServer()
let device: TestDevice

beforeEach(async () => {
  device = await createTestDevice({ apiUrl: server.url })
  const photos = [await storePhoto(device.services)]
  await insertReading(device.database, { question: "Which way?", photos })
})

it("shows who is signed in", async () => {
  await renderAccount(device)

  expect(screen.getByText(EMAIL)).toBeOnTheScreen()
})

it("reports an unreachable server after Sync now", async () => {
  await renderAccount(device)
  server.switches.isOffline = true

  await pressButton("Sync now")

  expect(await screen.findByText("Can’t connect")).toBeOnTheScreen()
})

it("counts the records outside the account", async () => {
  await signInAndSync(device)
  await insertReading(device.database)

  await renderAccount(device)

  expect(await screen.findByText(/outside this account: 1 reading\./)).toBeOnTheScreen()
})

it.each([
  ["keeps the journal by default", false, "Which way?"],
  ["removes the journal on request", true, "Your first page is waiting"],
])("sign-out %s", async (_behavior, shouldRemoveJournal, expectedText) => {
  await renderAccount(device)

  await pressButton("Sign out")
  if (shouldRemoveJournal) await userEvent.press(screen.getByRole("checkbox"))
  await pressButton("Sign me out")
  await pressButton("Done")
  await pressButton("Back")

  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

it("names the unsynced records and photos before sign-out", async () => {
  await startTestSession(createDevice(device.services, device.database), EMAIL)
  device.services.connectivity.setOffline(true)
  await renderApp(device)
  await pressButton("Settings")
  await pressButton("Offline, 2 changes waiting")

  await pressButton("Sign out")

  expect(await screen.findByText("Not backed up yet: 1 change and 1 photo")).toBeOnTheScreen()
})

it("stays signed in when the deletion does not reach the server", async () => {
  await renderAccount(device)
  server.switches.isOffline = true

  await pressButton("Delete account")
  await pressButton("Delete my account")
  await screen.findByText(/can’t connect right now/)
  await pressButton("Cancel")

  expect(screen.getByText(EMAIL)).toBeOnTheScreen()
})

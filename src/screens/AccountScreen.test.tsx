import { screen, userEvent, waitFor } from "@testing-library/react-native"

import { createDevice } from "@/lib/account/device"
import {
  EMAIL,
  listServerQuestions,
  renderAccount,
  setUpInMemoryServer,
  signInAndSync,
} from "@test/account"
import { insertReading } from "@test/database"
import { storePhoto } from "@test/photos"
import {
  createTestDevice,
  pressButton,
  renderApp,
  restartApp,
  type TestDevice,
} from "@test/renderApp"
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

it("offers the guest's reading again, and counts none of another account", async () => {
  await signInAndSync(device)
  await insertReading(device.database, { question: "Left out" })
  await insertReading(device.database, {}, { userId: "other" })
  await renderAccount(device)
  await screen.findByText("1 reading written while signed out")

  await pressButton("Add…")
  await pressButton("Add to my account")

  await waitFor(() => expect(listServerQuestions(server)).toEqual(["Left out", "Which way?"]))
})

it.each([
  ["an active session", false],
  ["an expired session", true],
])("hides the journal on signing out of %s", async (_title, isExpired) => {
  await renderAccount(device)
  if (isExpired) {
    server.expireSessions()
    await pressButton("Sync now")
    await screen.findByRole("heading", { name: "Your sign-in has expired" })
  }

  for (const name of ["Sign out", "Sign me out", "Done", "Back"]) await pressButton(name)

  expect(await screen.findByText("Your first page is waiting")).toBeOnTheScreen()
})

it("mentions no account when erasing the journal of a deleted one", async () => {
  await renderAccount(device)

  for (const name of ["Delete account", "Delete my account", "Done", "Erase my journal"])
    await pressButton(name)

  await screen.findByRole("button", { name: "Erase everything" })
  expect(screen.queryByText(/(its|your) account/i)).toBeNull()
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
  await screen.findByText(/can’t tell yet whether your account was deleted/)
  await pressButton("Cancel")

  expect(screen.getByText(EMAIL)).toBeOnTheScreen()
})

it("shows the not-deleted notice when the session has expired", async () => {
  await renderAccount(device)
  await pressButton("Delete account")
  server.expireSessions()

  await pressButton("Delete my account")

  expect(await screen.findByText(/Nothing was deleted/)).toBeOnTheScreen()
})

it("warns before a deletion that the journal has not been downloaded", async () => {
  await startTestSession(createDevice(device.services, device.database), EMAIL)
  device.services.connectivity.setOffline(true)
  await renderApp(device)
  await pressButton("Settings")
  await pressButton(/^Offline/)

  await pressButton("Delete account")

  expect(await screen.findByText(/may not have reached this phone yet/)).toBeOnTheScreen()
})

it.each([
  [["Keep my journal"], "Which way?"],
  [["Remove my journal", "Remove for good"], "Your first page is waiting"],
])(
  "asks about the journal after a lost deletion response, and follows %j",
  async (buttonNames, expectedText) => {
    await renderAccount(device)
    await pressButton("Delete account")
    await userEvent.press(screen.getByRole("checkbox"))
    server.switches.isDroppingResponses = true
    await pressButton("Delete my account")
    await screen.findByText(/can’t tell yet whether your account was deleted/)
    server.switches.isDroppingResponses = false

    await restartApp(device)
    for (const name of ["Choose", ...buttonNames, "Done"]) await pressButton(name)

    expect(await screen.findByText(expectedText)).toBeOnTheScreen()
  },
)

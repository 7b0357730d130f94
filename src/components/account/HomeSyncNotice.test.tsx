import { screen } from "@testing-library/react-native"

import { createDevice } from "@/lib/account/device"
import { EMAIL, setUpInMemoryServer, signInAndSync } from "@test/account"
import { changeAppState } from "@test/appState"
import { insertReading } from "@test/database"
import { upgradeVersion3Phone } from "@test/fixtures/version3Phone"
import { createTestDevice, pressButton, renderApp, restartApp } from "@test/renderApp"
import { startTestSession } from "@test/sync/SyncDevice"

const OFFER_TITLE = "Keep your journal safe"

const server = setUpInMemoryServer()

async function createDeviceWithReadings(readingCount: number) {
  const device = await createTestDevice({ apiUrl: server.url })
  for (let index = 0; index < readingCount; index++) await insertReading(device.database)
  return device
}

it("offers no sign-in before the third reading", async () => {
  await renderApp(await createDeviceWithReadings(2))
  await screen.findByText("Latest readings")

  expect(screen.queryByText(OFFER_TITLE)).toBeNull()
})

it("does not repeat a dismissed offer", async () => {
  const device = await createDeviceWithReadings(3)
  await renderApp(device)
  await screen.findByText(OFFER_TITLE)

  await pressButton("Dismiss")
  await restartApp(device)
  await screen.findByText("Latest readings")

  expect(screen.queryByText(OFFER_TITLE)).toBeNull()
})

it("shows the progress of the first sync", async () => {
  const device = await createDeviceWithReadings(3)
  await startTestSession(createDevice(device.services, device.database), EMAIL)
  server.switches.delayMs = 60_000

  await renderApp(device)

  expect(await screen.findByText("Backing up readings and decks: 0 of 3")).toBeOnTheScreen()
})

it("shows the awaiting-readings state until the first sync has completed", async () => {
  const device = await createDeviceWithReadings(0)
  await startTestSession(createDevice(device.services, device.database), EMAIL)
  device.services.connectivity.setOffline(true)

  await renderApp(device)

  expect(await screen.findByText("Looking for your readings")).toBeOnTheScreen()
})

it("reports an expired sign-in on foreground, and keeps the journal visible", async () => {
  const device = await createDeviceWithReadings(1)
  await signInAndSync(device)
  await renderApp(device)
  await changeAppState("background")

  server.expireSessions()
  await changeAppState("active")

  expect(await screen.findByText("Your sign-in has expired")).toBeOnTheScreen()
  expect(await screen.findByRole("button", { name: /The Star/ })).toBeOnTheScreen()
})

it("keeps the journal visible after the expiry notice is dismissed", async () => {
  const device = await createDeviceWithReadings(1)
  await signInAndSync(device)
  server.expireSessions()
  await renderApp(device)

  await pressButton("Dismiss")
  await restartApp(device)

  expect(await screen.findByRole("button", { name: /The Star/ })).toBeOnTheScreen()
  expect(screen.queryByText("Your sign-in has expired")).toBeNull()
})

it("explains a journal that the update has hidden", async () => {
  const { services, database } = await upgradeVersion3Phone("signedOut")

  await renderApp({ services: { ...services, apiUrl: server.url }, database })

  expect(await screen.findByText(/sign in to see it again/)).toBeOnTheScreen()
})

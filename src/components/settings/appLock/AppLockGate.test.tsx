import { screen } from "@testing-library/react-native"

import { createLockedDevice, LOCK_TITLE, simulateBackgroundPeriod, unlockApp } from "@test/appLock"
import { changeAppState } from "@test/appState"
import { fillField, openNewReading } from "@test/editor"
import { createTestDevice, renderApp } from "@test/renderApp"

const HOME_BUTTON = { name: "New reading" }

async function renderUnlockedApp() {
  const device = await createLockedDevice()
  await renderApp(device)
  await unlockApp(device)
  await screen.findByRole("button", HOME_BUTTON)
  return device
}

it("mounts no screen before the first unlock", async () => {
  await renderApp(await createLockedDevice())

  await screen.findByText(LOCK_TITLE)

  expect(screen.queryByText("Journal", { includeHiddenElements: true })).toBeNull()
})

it("prompts on start without a tap", async () => {
  const device = await createLockedDevice()
  device.services.deviceAuthentication.setRejecting(false)

  await renderApp(device)

  expect(await screen.findByRole("button", HOME_BUTTON)).toBeOnTheScreen()
})

it("opens after the device's passcode was removed", async () => {
  const device = await createLockedDevice()
  device.services.deviceAuthentication.setAvailable(false)

  await renderApp(device)

  expect(await screen.findByRole("button", HOME_BUTTON)).toBeOnTheScreen()
})

it("stays locked and shows an error when the prompt fails to open", async () => {
  const device = await createLockedDevice()
  jest
    .spyOn(device.services.deviceAuthentication, "authenticateUser")
    .mockRejectedValue(new Error("The activity is missing"))

  await renderApp(device)

  expect(await screen.findByText(/couldn’t check that it’s you/)).toBeOnTheScreen()
})

it("protects the app switcher's preview", async () => {
  const { services } = await renderUnlockedApp()

  expect(services.deviceAuthentication.isAppSwitcherProtected()).toBe(true)
})

it("covers the content in the background", async () => {
  await renderUnlockedApp()

  await changeAppState("background")

  expect(screen.queryByRole("button", HOME_BUTTON)).toBeNull()
})

it("stays open after 59 seconds in the background", async () => {
  await simulateBackgroundPeriod(await renderUnlockedApp(), 59)

  expect(screen.getByRole("button", HOME_BUTTON)).toBeOnTheScreen()
})

it("locks after a minute in the background", async () => {
  await simulateBackgroundPeriod(await renderUnlockedApp(), 60)

  expect(await screen.findByText(LOCK_TITLE)).toBeOnTheScreen()
})

it("stays locked after a short return to the background", async () => {
  const device = await renderUnlockedApp()
  await simulateBackgroundPeriod(device, 60)

  await simulateBackgroundPeriod(device, 1)

  expect(await screen.findByText(LOCK_TITLE)).toBeOnTheScreen()
})

it("keeps an open draft through locking and unlocking", async () => {
  const device = await renderUnlockedApp()
  await openNewReading()
  await fillField("Question", "What am I avoiding?")

  await simulateBackgroundPeriod(device, 60)
  await unlockApp(device)

  expect(screen.getByLabelText("Question")).toHaveDisplayValue("What am I avoiding?")
})

it("does not lock while the lock is off", async () => {
  const device = await createTestDevice()
  device.services.deviceAuthentication.setRejecting(true)
  await renderApp(device)

  await simulateBackgroundPeriod(device, 3600)

  expect(await screen.findByRole("button", HOME_BUTTON)).toBeOnTheScreen()
})

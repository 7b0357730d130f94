import { screen, userEvent, waitFor } from "@testing-library/react-native"

import {
  createTestDevice,
  pressButton,
  renderApp,
  restartApp,
  type TestDevice,
} from "@test/renderApp"

const SWITCH_NAME = "Lock the app"

async function openSettings(device: TestDevice) {
  await renderApp(device)
  await pressButton("Settings")
}

function findSwitch(state: { checked?: boolean } = {}) {
  return screen.findByRole("switch", { name: SWITCH_NAME, disabled: false, ...state })
}

async function enableLock() {
  const device = await createTestDevice()
  await openSettings(device)
  await userEvent.press(await findSwitch())
  await findSwitch({ checked: true })
  return device
}

it("locks the next start once it is turned on", async () => {
  const device = await enableLock()
  device.services.deviceAuthentication.setRejecting(true)

  await restartApp(device)

  expect(await screen.findByText("Your journal is locked")).toBeOnTheScreen()
})

it("stays on when the prompt to turn it off is cancelled", async () => {
  const { deviceAuthentication } = (await enableLock()).services
  deviceAuthentication.setRejecting(true)

  await userEvent.press(await findSwitch())
  await waitFor(() => expect(deviceAuthentication.getPromptCount()).toBe(2))

  expect(await findSwitch()).toBeChecked()
})

it("ends the app switcher protection when it is turned off", async () => {
  const { deviceAuthentication } = (await enableLock()).services

  await userEvent.press(await findSwitch())
  await findSwitch({ checked: false })

  expect(deviceAuthentication.isAppSwitcherProtected()).toBe(false)
})

it("asks for a screen lock on a phone that has none", async () => {
  const device = await createTestDevice()
  device.services.deviceAuthentication.setAvailable(false)

  await openSettings(device)

  expect(await screen.findByText("Set a screen lock on your phone first.")).toBeOnTheScreen()
})

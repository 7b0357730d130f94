import { screen, userEvent, waitFor } from "@testing-library/react-native"

import { changeAppState } from "@test/appState"
import { createTestDevice, pressButton, renderApp } from "@test/renderApp"

const DENIED_MESSAGE = "Reminders are off in system settings"

async function enableRemindersWithPermissionDenied() {
  const device = await createTestDevice()
  await renderApp(device)
  await pressButton("Settings")
  device.services.reminders.setPermissionDenied(true)
  await userEvent.press(await screen.findByRole("switch", { name: "Reminders" }))
  await screen.findByRole("switch", { name: "Reminders", checked: true })
  return device.services.reminders
}

it("shows the system settings message and schedules nothing", async () => {
  const reminders = await enableRemindersWithPermissionDenied()

  expect(await screen.findByText(DENIED_MESSAGE)).toBeOnTheScreen()
  expect(reminders.getScheduledReminders()).toEqual([])
})

it("opens the system settings from the message", async () => {
  const reminders = await enableRemindersWithPermissionDenied()

  await pressButton("Open settings")

  expect(reminders.getSettingsOpenCount()).toBe(1)
})

it("hides the message and schedules on foreground once permission is granted", async () => {
  const reminders = await enableRemindersWithPermissionDenied()

  reminders.setPermissionDenied(false)
  await changeAppState("active")

  await waitFor(() =>
    expect(reminders.getScheduledReminders()).toEqual([{ pace: "weekly", time: "08:00" }]),
  )
  expect(screen.queryByText(DENIED_MESSAGE)).not.toBeOnTheScreen()
})

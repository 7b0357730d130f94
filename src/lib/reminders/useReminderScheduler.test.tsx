import { act, screen, userEvent, waitFor } from "@testing-library/react-native"

import { updateProfile } from "@/lib/profile/store"
import { updateSettings } from "@/lib/settings/store"
import { changeAppState } from "@test/appState"
import { insertReading } from "@test/database"
import { createTestDevice, pressButton, pressRadio, renderApp } from "@test/renderApp"
import { submitDateTimePicker } from "@test/TestDateTimePicker"

async function openSettingsWithRemindersOn() {
  const device = await createTestDevice()
  await updateSettings(device.services.keyValueStorage, { remindersOn: true })
  jest.spyOn(device.services.reminders, "schedule")
  await renderApp(device)
  await pressButton("Settings")
  return device.services
}

it("schedules on start without requesting permission", async () => {
  const { reminders } = await openSettingsWithRemindersOn()

  expect(reminders.getScheduledReminders()).toEqual([{ pace: "weekly", time: "08:00" }])
  expect(reminders.getPermissionRequestCount()).toBe(0)
})

it("reschedules when the pace changes", async () => {
  const { reminders } = await openSettingsWithRemindersOn()

  await pressButton("Pace, Weekly")
  await pressRadio("Daily, Every day")

  await screen.findByRole("button", { name: "Pace, Daily" })
  expect(reminders.getScheduledReminders()).toEqual([{ pace: "daily", time: "08:00" }])
})

it("reschedules when the time changes", async () => {
  const { reminders } = await openSettingsWithRemindersOn()

  await pressButton("Time, 08:00")
  await submitDateTimePicker(new Date(2027, 0, 8, 21, 45))

  await screen.findByRole("button", { name: "Time, 21:45" })
  await waitFor(() =>
    expect(reminders.getScheduledReminders()).toEqual([{ pace: "weekly", time: "21:45" }]),
  )
})

it("reschedules when the profile changes outside Settings", async () => {
  const services = await openSettingsWithRemindersOn()
  await pressButton("Back")

  await act(() => updateProfile(services, { pace: "daily", reminderTime: "06:30" }))

  await waitFor(() =>
    expect(services.reminders.getScheduledReminders()).toEqual([{ pace: "daily", time: "06:30" }]),
  )
})

it("reschedules when the language changes", async () => {
  const { reminders } = await openSettingsWithRemindersOn()
  const schedule = jest.mocked(reminders.schedule).mockClear()

  await pressButton("Language, System")
  await pressRadio("Deutsch")

  await waitFor(() => expect(schedule.mock.calls).toEqual([["weekly", "08:00", []]]))
})

it("cancels when reminders are turned off", async () => {
  const { reminders } = await openSettingsWithRemindersOn()

  await userEvent.press(screen.getByRole("switch", { name: "Reminders" }))

  await waitFor(() => expect(reminders.getScheduledReminders()).toEqual([]))
})

it("cancels on foreground when permission has been revoked", async () => {
  const { reminders } = await openSettingsWithRemindersOn()

  reminders.setPermissionDenied(true)
  await changeAppState("active")

  await waitFor(() => expect(reminders.getScheduledReminders()).toEqual([]))
})

it("reports a failure to schedule", async () => {
  const { reminders } = await openSettingsWithRemindersOn()
  jest.mocked(reminders.schedule).mockRejectedValue(new Error("Scheduling failed"))

  await pressButton("Pace, Weekly")
  await pressRadio("Daily, Every day")

  expect(await screen.findByText(/Your reminders couldn’t be updated/)).toBeOnTheScreen()
})

it("schedules a follow-up, and cancels it when its reading is deleted", async () => {
  const device = await createTestDevice()
  const { reminders, keyValueStorage } = device.services
  await updateSettings(keyValueStorage, { remindersOn: true })
  const { id } = await insertReading(device.database, {
    question: "Stay?",
    followUpDate: "2027-01-15",
  })
  await renderApp(device)
  await waitFor(() => expect(reminders.getScheduledUrls()).toContain(`duskleaf://reading/${id}`))

  await pressButton(/Stay\?/)
  await pressButton("Delete")
  await pressButton("Delete reading")

  await waitFor(() => expect(reminders.getScheduledUrls()).toEqual(["duskleaf://reading/new"]))
})

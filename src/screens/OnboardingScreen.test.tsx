import { act, screen, userEvent } from "@testing-library/react-native"
import { BackHandler } from "react-native"

import { listChosenFields } from "@/lib/profile/choices"
import { findProfile } from "@/lib/profile/storage"
import { GUEST_OWNER_ID } from "@/lib/records/scope"
import {
  createTestDevice,
  pressButton,
  pressRadio,
  renderApp,
  restartApp,
  type TestDevice,
} from "@test/renderApp"
import { submitDateTimePicker } from "@test/TestDateTimePicker"

async function skipToStep(step: number) {
  const device = await createTestDevice({ isOnboarded: false })
  await renderApp(device)
  for (let nextStep = 2; nextStep <= step; nextStep++) {
    await pressButton("Skip")
    await screen.findByLabelText(`Step ${nextStep} of 4`)
  }
  return device
}

async function finishWithButton(name: string) {
  await pressButton(name)
  await screen.findByText("5 of 5 readings left")
}

async function readProfile({ services }: TestDevice) {
  return (await findProfile(services.keyValueStorage, GUEST_OWNER_ID))?.content
}

it("stores the answer of each step", async () => {
  const device = await skipToStep(1)

  await userEvent.paste(screen.getByLabelText("Pen name"), " Wren ")
  await pressButton("Continue")
  await pressRadio(/Healer/)
  await pressButton("Continue")
  await pressRadio(/Daily/)
  await pressButton("Continue")
  await pressButton(/Change time/)
  await submitDateTimePicker(new Date(2027, 0, 8, 7, 15))
  await finishWithButton("Remind me")

  expect(await readProfile(device)).toMatchObject({
    penName: "Wren",
    archetype: "healer",
    pace: "daily",
    reminderTime: "07:15",
  })
})

it("stores the defaults when every step is skipped", async () => {
  const device = await skipToStep(4)

  await finishWithButton("Skip")

  expect(await readProfile(device)).toMatchObject({
    penName: "Traveler",
    archetype: "wanderer",
    pace: "weekly",
    reminderTime: "08:00",
  })
})

it("counts no skipped step as a choice, even one that was answered first", async () => {
  const { services } = await skipToStep(3)
  await pressRadio(/Daily/)
  for (const name of ["Continue", "Back", "Skip"]) await pressButton(name)
  await screen.findByLabelText("Step 4 of 4")

  const profile = await findProfile(services.keyValueStorage, GUEST_OWNER_ID)

  expect(listChosenFields(profile!)).toEqual([])
})

it("requests permission and schedules when the time is confirmed", async () => {
  const { reminders } = (await skipToStep(4)).services

  await pressRadio("Evening")
  await finishWithButton("Remind me")

  expect(reminders.getPermissionRequestCount()).toBe(1)
  expect(reminders.getScheduledReminders()).toEqual([{ pace: "weekly", time: "21:00" }])
})

it("neither requests permission nor schedules when the time is skipped", async () => {
  const { reminders } = (await skipToStep(4)).services

  await finishWithButton("Skip")

  expect(reminders.getPermissionRequestCount()).toBe(0)
  expect(reminders.getScheduledReminders()).toEqual([])
})

it("reports a denied permission, then continues without a second prompt", async () => {
  const { reminders } = (await skipToStep(4)).services
  reminders.setPermissionDenied(true)

  await pressButton("Remind me")
  await screen.findByText("Reminders are off in system settings")
  await finishWithButton("Continue")

  expect(reminders.getPermissionRequestCount()).toBe(1)
})

it("states the free tier's quota on the pace step", async () => {
  await skipToStep(3)

  expect(screen.getByText(/^5 readings in any 30 days are free/)).toBeOnTheScreen()
})

describe("after a restart on the second step", () => {
  beforeEach(async () => {
    const device = await skipToStep(1)
    await userEvent.paste(screen.getByLabelText("Pen name"), "Wren")
    await pressButton("Continue")
    await screen.findByLabelText("Step 2 of 4")
    await restartApp(device)
  })

  it("resumes on that step", async () => {
    expect(await screen.findByLabelText("Step 2 of 4")).toBeOnTheScreen()
  })

  it("keeps the saved pen name when its step is skipped", async () => {
    await pressButton("Back")
    await screen.findByDisplayValue("Wren")

    await pressButton("Skip")

    expect(await screen.findByText(/most like you, Wren/)).toBeOnTheScreen()
  })
})

it("is not shown again after a restart", async () => {
  const device = await skipToStep(4)
  await finishWithButton("Skip")

  await restartApp(device)

  expect(await screen.findByRole("button", { name: "New reading" })).toBeOnTheScreen()
})

it.each([
  ["only spaces", "  ", "This can’t be empty."],
  ["31 characters", "a".repeat(31), "This is a little too long. Shorten it to save."],
])("rejects a pen name of %s", async (_title, penName, expected) => {
  await skipToStep(1)

  await userEvent.paste(screen.getByLabelText("Pen name"), penName)
  await pressButton("Continue")

  expect(await screen.findByRole("alert")).toHaveTextContent(expected)
})

it("keeps the pen name when Back returns to its step", async () => {
  await skipToStep(1)
  await userEvent.paste(screen.getByLabelText("Pen name"), "Wren")
  await pressButton("Continue")

  await pressButton("Back")

  expect(await screen.findByLabelText("Pen name")).toHaveDisplayValue("Wren")
})

it("returns to the previous step on a hardware back press", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener")
  await skipToStep(3)
  const handleBackPress = addListener.mock.lastCall?.[1] as () => boolean

  await act(async () => handleBackPress())

  expect(await screen.findByLabelText("Step 2 of 4")).toBeOnTheScreen()
})

import { act, screen, waitFor } from "@testing-library/react-native"

import { getMessagePool } from "@/lib/profile/messages/catalog"
import { loadProfile, updateProfile } from "@/lib/profile/store"
import { GUEST_OWNER_ID } from "@/lib/records/scope"
import { createTestDevice, renderApp, restartApp, type TestDevice } from "@test/renderApp"

const HEALER_MESSAGES = getMessagePool("healer", "en").map(message => message.text)

let device: TestDevice

function findShownMessage(): Promise<string> {
  return waitFor(() => {
    const shownMessages = HEALER_MESSAGES.filter(message => screen.queryByText(message))
    expect(shownMessages).toHaveLength(1)
    return shownMessages[0]
  })
}

beforeEach(async () => {
  device = await createTestDevice()
  device.services.clock.setTime(new Date("2027-01-08T07:00"))
  await loadProfile(device.services, GUEST_OWNER_ID)
  await updateProfile(device.services, { archetype: "healer" })
  await renderApp(device)
  await screen.findByText("Today, for the Healer")
})

it("shows the same message when Home is opened twice on one day", async () => {
  const morningMessage = await findShownMessage()

  await act(() => device.services.clock.setTime(new Date("2027-01-08T23:59")))
  await restartApp(device)

  expect(await findShownMessage()).toBe(morningMessage)
})

it("changes the message at midnight", async () => {
  const firstMessage = await findShownMessage()

  await act(() => device.services.clock.setTime(new Date("2027-01-09T00:00")))

  await waitFor(() => expect(screen.queryByText(firstMessage)).not.toBeOnTheScreen())
  expect(await findShownMessage()).not.toBe(firstMessage)
})

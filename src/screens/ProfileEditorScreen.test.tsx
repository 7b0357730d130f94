import { act, screen, userEvent, waitFor } from "@testing-library/react-native"

import { createDefaultProfile } from "@/lib/profile/defaults"
import { findProfile } from "@/lib/profile/storage"
import { updateProfile } from "@/lib/profile/store"
import { writeJson } from "@/lib/utils/keyValueStorage"
import { NOW } from "@test/factories"
import {
  createTestDevice,
  pressButton,
  pressRadio,
  renderApp,
  type TestDevice,
} from "@test/renderApp"

async function enterPenName(penName: string, preparedDevice?: TestDevice) {
  const device = preparedDevice ?? (await createTestDevice())
  await renderApp(device)
  await pressButton("Settings")
  await pressButton("Edit profile")
  await userEvent.paste(await screen.findByLabelText("Pen name"), penName)
  return device.services
}

it("shows the saved profile in Settings", async () => {
  await enterPenName("Juniper")

  await pressRadio(/Mystic/)
  await pressButton("Save")

  expect(await screen.findByText("Mystic · Free plan")).toBeOnTheScreen()
  expect(screen.getByText("Juniper")).toBeOnTheScreen()
})

it("keeps a field that changed elsewhere while the editor was open", async () => {
  const services = await enterPenName("Juniper")
  await act(() => updateProfile(services, { archetype: "sage" }))

  await pressButton("Save")

  expect(await screen.findByText("Sage · Free plan")).toBeOnTheScreen()
})

it("shows the default for an unknown archetype, and keeps the stored value after an edit", async () => {
  const device = await createTestDevice()
  const { keyValueStorage } = device.services
  const profile = createDefaultProfile("guest", NOW)
  const content = { ...profile.content, archetype: "alchemist" }
  await writeJson(keyValueStorage, "profile.guest", { ...profile, content })
  await enterPenName("Juniper", device)

  await pressButton("Save")

  expect(await screen.findByText("Wanderer · Free plan")).toBeOnTheScreen()
  expect((await findProfile(keyValueStorage, "guest"))?.content.archetype).toBe("alchemist")
})

it("accepts a pen name of 30 supplementary code points", async () => {
  await enterPenName("🌙".repeat(30))

  await pressButton("Save")

  expect(await screen.findByText("🌙".repeat(30))).toBeOnTheScreen()
})

it("rejects an empty pen name", async () => {
  await enterPenName("")

  await pressButton("Save")

  expect(await screen.findByRole("alert")).toHaveTextContent("This can’t be empty.")
})

it("keeps the stored profile when changes are discarded", async () => {
  await enterPenName("Juniper")

  await pressButton("Close")
  await pressButton("Discard")

  expect(await screen.findByText("Traveler")).toBeOnTheScreen()
})

it("resumes a kept draft from Home, and saves only its changed field", async () => {
  const services = await enterPenName("Juniper")
  await pressButton("Close")
  await pressButton("Keep for later")
  await act(() => updateProfile(services, { archetype: "sage" }))
  await pressButton("Back")

  await pressButton(/Unfinished profile/)
  await pressButton("Save")

  await screen.findByRole("button", { name: "Settings" })
  await waitFor(() => expect(screen.queryByText("Unfinished profile")).toBeNull())
  expect((await findProfile(services.keyValueStorage, "guest"))?.content).toMatchObject({
    penName: "Juniper",
    archetype: "sage",
  })
})

it("keeps the input after a failed save", async () => {
  const { keyValueStorage } = await enterPenName("Juniper")
  jest.spyOn(keyValueStorage, "setItem").mockRejectedValue(new Error("Disk full"))

  await pressButton("Save")

  await screen.findByRole("alert")
  expect(screen.getByLabelText("Pen name")).toHaveDisplayValue("Juniper")
})

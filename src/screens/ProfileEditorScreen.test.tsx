import { screen, userEvent } from "@testing-library/react-native"

import { createTestDevice, pressButton, pressRadio, renderApp } from "@test/renderApp"

async function enterPenName(penName: string) {
  const device = await createTestDevice()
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

it("keeps the input after a failed save", async () => {
  const { keyValueStorage } = await enterPenName("Juniper")
  jest.spyOn(keyValueStorage, "setItem").mockRejectedValue(new Error("Disk full"))

  await pressButton("Save")

  await screen.findByRole("alert")
  expect(screen.getByLabelText("Pen name")).toHaveDisplayValue("Juniper")
})

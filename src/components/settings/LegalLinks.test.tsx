import { screen, userEvent } from "@testing-library/react-native"
import { Linking } from "react-native"

import { createTestDevice, pressButton, renderApp } from "@test/renderApp"

async function pressLink(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole("link", { name }))
}

it.each([
  ["Terms of use", "https://example.com/terms"],
  ["Privacy policy", "https://example.com/privacy"],
])("opens the link %s from the Paywall", async (name, expected) => {
  jest.mocked(Linking.openURL).mockResolvedValueOnce(undefined)
  await renderApp(await createTestDevice())
  await pressButton("5 of 5 readings left")

  await pressLink(name)

  expect(Linking.openURL).toHaveBeenLastCalledWith(expected)
})

it("hides a link whose URL is empty", async () => {
  const device = await createTestDevice()
  device.services.legalUrls.terms = ""
  await renderApp(device)

  await pressButton("Settings")

  expect(await screen.findByRole("link")).toHaveAccessibleName("Privacy policy")
})

it("reports a link that fails to open", async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error("No handler for the URL"))
  await renderApp(await createTestDevice())
  await pressButton("Settings")

  await pressLink("Privacy policy")

  expect(await screen.findByText("That didn’t work. Please try again.")).toBeOnTheScreen()
})

import { screen } from "@testing-library/react-native"

import { pressButton, renderApp, type TestDevice } from "./renderApp"

export async function openDataTransfer(device: TestDevice): Promise<void> {
  await renderApp(device)
  await pressButton("Settings")
  await pressButton("Export and import")
}

/** Returns the name of every file that `device` has saved. */
export async function saveResult(device: TestDevice): Promise<string[]> {
  await pressButton("Save to a folder")
  await screen.findByText("Saved to your folder")
  return device.services.documents.getSavedFiles().map(file => file.name)
}

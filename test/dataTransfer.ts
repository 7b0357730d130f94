import { screen } from "@testing-library/react-native"

import { pressButton, renderApp, type TestDevice } from "./renderApp"

export async function openDataTransfer(device: TestDevice): Promise<void> {
  await renderApp(device)
  await pressButton("Settings")
  await pressButton("Export and import")
}

/** Returns every file that `device` has shared. */
export async function shareResult(device: TestDevice): Promise<unknown[]> {
  await pressButton("Save or share")
  await screen.findByRole("button", { name: "Done" })
  return device.services.documents.getSharedFiles()
}

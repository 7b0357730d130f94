import { act, waitFor } from "@testing-library/react-native"

import { changeAppState } from "@test/appState"
import { buildPhoto } from "@test/factories"
import { createTestDevice, renderApp } from "@test/renderApp"

it("runs maintenance on foreground", async () => {
  const device = await createTestDevice()
  const { clock, photoFiles } = device.services
  await photoFiles.writeBytes(buildPhoto().id, Uint8Array.of(1))
  await renderApp(device)
  await act(async () => clock.setTime(new Date("2027-01-10T09:00:00Z")))

  await changeAppState("active")

  await waitFor(async () => expect(await photoFiles.listFiles()).toEqual([]))
})

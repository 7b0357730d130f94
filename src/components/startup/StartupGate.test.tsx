import { screen } from "@testing-library/react-native"

import { createTestDevice, pressButton, renderApp } from "@test/renderApp"

it("shows an error when the database fails to open", async () => {
  const device = await createTestDevice()
  device.services.sqlStorage.setOpenFailing(true)

  await renderApp(device)

  expect(screen.getByText("Your journal didn’t open")).toBeOnTheScreen()
})

it("opens the journal on Retry once the database is available", async () => {
  const device = await createTestDevice()
  device.services.sqlStorage.setOpenFailing(true)
  await renderApp(device)
  device.services.sqlStorage.setOpenFailing(false)

  await pressButton("Retry")

  expect(await screen.findByLabelText("Journal")).toBeOnTheScreen()
})

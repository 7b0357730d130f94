import { screen } from "@testing-library/react-native"

import { insertReading } from "@test/database"
import { subtractDaysFromNow } from "@test/factories"
import { createTestDevice, openTab, renderApp } from "@test/renderApp"

it("hides a reading dated 31 days ago on the free tier and counts it in the banner", async () => {
  const device = await createTestDevice()
  await insertReading(device.database, { question: "Old", occurredAt: subtractDaysFromNow(31) })
  await insertReading(device.database, { question: "Recent", occurredAt: subtractDaysFromNow(29) })
  await renderApp(device)

  await openTab("Journal")

  expect(await screen.findByText("Recent")).toBeOnTheScreen()
  expect(await screen.findByText("1 older reading is resting")).toBeOnTheScreen()
  expect(screen.queryByText("Old", { includeHiddenElements: true })).not.toBeOnTheScreen()
})

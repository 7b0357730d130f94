import { DAY_MS } from "@/lib/time/durations"

import { EditorDriver } from "../support/EditorDriver"
import { expect, test } from "../support/fixtures"

// Chromium accepts one time zone override for a page, so the configured one is turned off.
test.use({ timezoneId: "" })

test("a reading saved at 00:30 in Auckland keeps its day when edited in Los Angeles", async ({
  openApp,
  page,
  t,
}) => {
  const devTools = await page.context().newCDPSession(page)
  await devTools.send("Emulation.setTimezoneOverride", { timezoneId: "Pacific/Auckland" })
  const app = await openApp({ time: "2027-01-05T11:30:00Z" })
  const editor = new EditorDriver(page, t)
  await editor.openNewReading()
  await editor.enterCards("The Chariot")
  await editor.getButton("Save").click()
  await editor.getButton("Edit").waitFor()

  await devTools.send("Emulation.setTimezoneOverride", { timezoneId: "America/Los_Angeles" })
  await app.advanceClock(5 * DAY_MS)
  await app.restart()
  expect(await page.evaluate(() => new Date("2027-01-05").getTimezoneOffset())).toBe(480)
  await editor.getButton(/The Chariot/).click()
  await editor.getButton("Edit").click()
  await editor.getButton("Date and time, Wed 6 Jan, 00:30").click()
  await app.submitDateTimePicker({ time: "00:40" })
  await editor.getButton("Save").click()

  await editor.getButton("Edit").waitFor()
  await expect(page.getByText("Wed 6 Jan, 00:40").last()).toBeVisible()
})

import { expect, test } from "../support/fixtures"
import { scrollIntoView } from "../support/scrolling"

test("calendar", async ({ openApp, page, t }) => {
  const app = await openApp({ journal: "sample", isPremium: true })
  await app.openTab("Calendar")
  await expect(page.getByTestId("reading-dot").first()).toBeVisible()
  await app.captureScreen("calendar-today")

  await page.getByRole("button", { name: t("calendar.next.month") }).click()
  await expect(page.getByText(t("calendar.futureDay"))).toBeVisible()
  await app.captureScreen("calendar-future-day")

  await page.getByRole("button", { name: /2027$/ }).click()
  await page.getByRole("button", { name: t("calendar.previous.year") }).click()
  await expect(page.getByRole("radio", { name: /2026, [1-9]/ }).first()).toBeVisible()
  await app.captureScreen("calendar-month-picker")

  await page.getByRole("radio", { name: "August 2026" }).click()
  await expect(page.getByRole("radio", { name: / 7\.? August/ })).toBeChecked()
  await app.captureScreen("calendar-past-month")

  await page.getByRole("radio", { name: / 1\.? August/ }).click()
  await scrollIntoView(page.getByText(t("calendar.emptyDay")))
  await app.captureScreen("calendar-empty-day")
})

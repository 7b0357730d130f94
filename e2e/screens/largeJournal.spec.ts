import { expect, test } from "../support/fixtures"
import { scrollToTop } from "../support/scrolling"

test("Calendar, Patterns and Decks with five years of random draws", async ({
  openApp,
  page,
  t,
}) => {
  const app = await openApp({ journal: "fiveYears", isPremium: true })
  await app.openTab("Calendar")
  await page.getByRole("button", { name: t("calendar.previous.month") }).click()
  await expect(page.getByTestId("reading-dot").nth(10)).toBeVisible()
  await app.captureScreen("calendar-full-month")

  await app.openTab("Statistics")
  await scrollToTop(page.getByText(t("statistics.timeline.titles.day")))
  await app.captureScreen("statistics-days")

  await page.getByRole("radio", { name: t("statistics.ranges.allTime") }).click()
  const timelineTitle = page.getByText(t("statistics.timeline.titles.year"))
  await expect(timelineTitle).toBeVisible()
  await app.captureScreen("statistics-not-significant")

  await scrollToTop(timelineTitle)
  await app.captureScreen("statistics-years")

  await app.openTab("Decks")
  const searchField = page.getByRole("searchbox", { name: t("decks.list.search") })
  await expect(searchField).toBeVisible()
  await app.captureScreen("decks-many")

  await searchField.pressSequentially("zebra")
  await expect(page.getByText(t("decks.list.noMatches"))).toBeVisible()
  await app.captureScreen("decks-no-matches")
})

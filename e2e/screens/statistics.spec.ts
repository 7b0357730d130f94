import { expect, test } from "../support/fixtures"
import { scrollToTop } from "../support/scrolling"

test("statistics", async ({ openApp, page, t }) => {
  const app = await openApp({ journal: "sample", isPremium: true })
  await app.openTab("Statistics")
  await page.getByRole("radio", { name: t("statistics.ranges.threeMonths") }).click()
  const highlight = page.getByText(t("statistics.highlight.recurring"), { exact: true })
  await expect(highlight).toBeVisible()
  await app.captureScreen("statistics-recurring")

  await scrollToTop(page.getByRole("heading", { name: t("statistics.suits.title") }))
  await app.captureScreen("statistics-suits")

  await scrollToTop(page.getByText(t("statistics.timeline.titles.week")))
  await app.captureScreen("statistics-timeline")

  await highlight.click()
  const statisticsButton = page.getByText(t("decks.card.statistics"))
  await expect(statisticsButton).toBeVisible()
  await app.captureScreen("card-history")

  await statisticsButton.click()
  await scrollToTop(statisticsButton)
  await app.captureScreen("card-history-readings")
})

test("statistics of an oracle deck with no repeats", async ({ openApp, page, t }) => {
  const app = await openApp({ journal: "sample", isPremium: true })
  await app.openTab("Statistics")
  await page.getByRole("radio", { name: t("statistics.ranges.allTime") }).click()
  await page.getByRole("button", { name: t("journal.deckFilter.all") }).click()
  await page.getByRole("radio", { name: "Kitchen Drawer Oracle" }).click()
  await expect(page.getByText(t("statistics.recentlyDrawn"))).toBeVisible()
  await app.captureScreen("statistics-no-repeats")

  await page
    .getByRole("button", { name: `, ${t("statistics.frequency", { count: 1 })}` })
    .first()
    .click()
  await expect(page.getByText(t("decks.card.readings"), { exact: true })).toBeVisible()
  await app.captureScreen("card-history-oracle")
})

test("statistics on the free tier", async ({ openApp, page, t }) => {
  const app = await openApp({ journal: "sample" })
  await app.openTab("Statistics")
  const overline = page.getByText(t("statistics.highlight.recurring"), { exact: true })
  await expect(overline).toBeVisible()
  await app.captureScreen("statistics-free")

  await overline.click()
  await expect(page.getByText(t("decks.meaning.traditional"))).toBeVisible()
  await app.captureScreen("card-history-free")
})

test("statistics of a rarely used deck, and failed reads", async ({ openApp, page, t }) => {
  const app = await openApp({ journal: "sample", isPremium: true })
  const retryButton = page.getByRole("button", { name: t("common.retry") })
  await app.openTab("Statistics")
  await page.getByRole("button", { name: t("journal.deckFilter.all") }).click()
  await page.getByRole("radio", { name: "Night Ferry Lenormand" }).click()
  await expect(page.getByText(t("statistics.sparseRange.title"))).toBeVisible()
  await app.captureScreen("statistics-sparse-range")

  await app.runAction("toggleDatabaseReadFailure")
  await page.getByRole("radio", { name: t("statistics.ranges.year") }).click()
  await expect(retryButton).toBeVisible()
  await app.captureScreen("statistics-error")

  await app.runAction("toggleDatabaseReadFailure")
  await retryButton.click()
  const card = page.getByRole("button", { name: `, ${t("statistics.frequency", { count: 1 })}` })
  await expect(card.first()).toBeVisible()
  await app.runAction("toggleDatabaseReadFailure")
  await card.first().click()
  await expect(retryButton).toBeVisible()
  await app.captureScreen("card-history-error")
})

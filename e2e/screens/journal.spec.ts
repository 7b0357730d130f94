import { expect, test } from "../support/fixtures"

test("the Journal, its search and a reading that soon goes dormant", async ({
  openApp,
  page,
  t,
}) => {
  const app = await openApp({ journal: "sample" })
  await app.openTab("Journal")
  await expect(page.getByRole("heading", { name: /2027$/ })).toBeVisible()
  await app.captureScreen("journal")

  await page.getByRole("searchbox").fill("cours")
  await expect(page.getByText(/^…/).first()).toBeVisible()
  await app.captureScreen("journal-search")

  await page.getByRole("searchbox").fill("QoP")
  await expect(page.getByText(t("journal.cardPage"))).toBeVisible()
  await app.captureScreen("journal-card-search")

  await page.getByRole("searchbox").fill("#family")
  await expect(page.getByText("#family").first()).toBeVisible()
  await app.captureScreen("journal-tag-search")

  await page.getByRole("searchbox").fill("zeppelin")
  await expect(page.getByText(t("journal.noMatches.title"))).toBeVisible()
  await app.captureScreen("journal-no-matches")

  await page.getByRole("searchbox").fill("awake again")
  await page.getByRole("button", { name: "What is it this time?" }).click()
  await expect(page.getByText(t("reading.dormant.upcomingBody"))).toBeVisible()
  await app.captureScreen("reading-dormant-soon")
})

test("the Journal's filters on the premium tier", async ({ openApp, page, t }) => {
  const app = await openApp({ journal: "sample", isPremium: true })
  await app.openTab("Journal")

  await page.getByRole("button", { name: t("journal.filters.title"), exact: true }).click()
  await page.getByRole("checkbox", { name: t("reading.types.three") }).click()
  await page.getByRole("checkbox", { name: t("moon.waningCrescent") }).click()
  await app.captureScreen("journal-filters")

  await page
    .getByRole("button", { name: t("common.close"), exact: true })
    .last()
    .click()
  await page.getByRole("button", { name: t("journal.deckFilter.all") }).click()
  await page.getByRole("radio", { name: "Saltmarsh Tarot" }).click()
  await app.captureScreen("journal-filtered")
})

test("the Journal with the longest texts and a conflict copy", async ({ openApp, page, t }) => {
  const app = await openApp({ journal: "edgeCases" })
  await page.getByRole("button", { name: t("conflicts.title") }).click()
  await page.getByRole("button", { name: t("conflicts.compare") }).waitFor()
  await app.captureScreen("reading-conflict-copy")

  await app.goBack()
  await app.openTab("Journal")
  await expect(page.getByRole("heading", { name: /2027$/ })).toBeVisible()
  await app.captureScreen("journal-longest-texts")

  await page.getByRole("button", { name: t("journal.deckFilter.all") }).click()
  await expect(page.getByRole("radio", { name: "A friend’s deck" })).toBeInViewport()
  await app.captureScreen("journal-deck-filter")
})

test("a reading's tags and querent", async ({ openApp, page, t }) => {
  const app = await openApp({ journal: "sample" })
  const doneButton = page.getByRole("button", { name: t("common.done"), exact: true })
  await page.getByRole("button", { name: "How do I tell Mum about the course?" }).click()
  await expect(page.getByText("#family")).toBeVisible()
  await app.captureScreen("reading-tags")

  await page.getByRole("button", { name: t("common.edit"), exact: true }).click()
  await page.getByRole("button", { name: `${t("reading.tags.title")}, ` }).click()
  await expect(page.getByText(t("reading.tags.suggestions"))).toBeVisible()
  await app.captureScreen("reading-tags-dialog")

  await doneButton.click()
  await page.getByRole("button", { name: t("reading.querent.self"), exact: true }).click()
  await expect(page.getByText(t("reading.tags.suggestions"))).toBeVisible()
  await app.captureScreen("reading-querent-dialog")
})

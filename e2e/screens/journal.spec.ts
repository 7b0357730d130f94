import { expect, test } from "../support/fixtures"

test("the empty Journal", async ({ openApp, page, t }) => {
  const app = await openApp()
  await page.getByRole("tab", { name: t("tabs.Journal") }).click()

  await expect(page.getByText(t("journal.empty.title"))).toBeVisible()
  await app.captureScreen("journal-empty")
})

test("the Journal and its search on the free tier", async ({ openApp, page, t }) => {
  const app = await openApp({ journal: "sample" })
  await page.getByRole("tab", { name: t("tabs.Journal") }).click()
  await expect(page.getByRole("heading", { name: /2027$/ })).toBeVisible()
  await app.captureScreen("journal")

  await page.getByRole("searchbox").fill("cours")
  await expect(page.getByText(/^…/).first()).toBeVisible()
  await app.captureScreen("journal-search")

  await page.getByRole("searchbox").fill("zeppelin")
  await expect(page.getByText(t("journal.noMatches.title"))).toBeVisible()
  await app.captureScreen("journal-no-matches")
})

test("the Journal's filters on the premium tier", async ({ openApp, page, t }) => {
  const app = await openApp({ journal: "sample", isPremium: true })
  await page.getByRole("tab", { name: t("tabs.Journal") }).click()

  await page.getByRole("button", { name: t("journal.typeFilter.title") }).click()
  const typeOption = page.getByRole("radio", { name: t("reading.types.three") })
  await expect(typeOption).toBeInViewport()
  await app.captureScreen("journal-type-filter")

  await typeOption.click()
  await page.getByRole("button", { name: t("journal.deckFilter.all") }).click()
  await page.getByRole("radio", { name: "Saltmarsh Tarot" }).click()
  await app.captureScreen("journal-filtered")
})

test("the Journal with the longest texts and a conflict copy", async ({ openApp, page, t }) => {
  const app = await openApp({ journal: "edgeCases" })
  await page.getByRole("tab", { name: t("tabs.Journal") }).click()
  await expect(page.getByRole("heading", { name: /2027$/ })).toBeVisible()
  await app.captureScreen("journal-longest-texts")

  await page.getByRole("button", { name: t("journal.deckFilter.all") }).click()
  await expect(page.getByRole("radio", { name: "A friend’s deck" })).toBeInViewport()
  await app.captureScreen("journal-deck-filter")
})

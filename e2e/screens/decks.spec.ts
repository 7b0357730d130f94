import { expect, test } from "../support/fixtures"

test("Decks with no deck", async ({ openApp, page, t }) => {
  const app = await openApp()
  await page.getByRole("tab", { name: t("tabs.Decks") }).click()
  await expect(page.getByText(t("decks.empty.owned.title"))).toBeVisible()
  await app.captureScreen("decks-empty")

  await page.getByRole("tab", { name: t("decks.statuses.wished") }).click()
  await expect(page.getByText(t("decks.empty.wished.title"))).toBeVisible()
  await app.captureScreen("decks-empty-wish-list")
})

test("Decks, the wish list and a wished deck", async ({ openApp, page, t }) => {
  const app = await openApp({ journal: "sample" })
  await page.getByRole("tab", { name: t("tabs.Decks") }).click()
  await expect(page.getByRole("button", { name: /^Night Ferry Lenormand/ })).toBeVisible()
  await app.captureScreen("decks")

  await page.getByRole("tab", { name: t("decks.statuses.wished") }).click()
  const wishedDeck = page.getByRole("button", { name: /^The Glasshouse Thoth/ })
  await expect(wishedDeck).toBeVisible()
  await app.captureScreen("decks-wish-list")

  await wishedDeck.click()
  await expect(page.getByRole("button", { name: t("decks.editor.markAcquired") })).toBeVisible()
  await app.captureScreen("deck-wished")

  await page.getByRole("button", { name: t("common.edit"), exact: true }).click()
  await expect(page.getByLabel(t("decks.editor.name"))).toBeVisible()
  await app.captureScreen("deck-editor-wished")

  await page.getByText(t("decks.editor.suitsHint")).scrollIntoViewIfNeeded()
  await app.captureScreen("deck-editor-suits")

  await page.getByRole("button", { name: t("common.delete") }).click()
  await app.captureScreen("deck-editor-delete")
})

test("a new deck", async ({ openApp, page, t }) => {
  const app = await openApp()
  await page.getByRole("tab", { name: t("tabs.Decks") }).click()
  await page.getByRole("button", { name: t("decks.add"), exact: true }).click()
  await expect(page.getByLabel(t("decks.editor.name"))).toBeVisible()
  await app.captureScreen("deck-editor-new")

  await page.getByRole("tab", { name: t("decks.kinds.oracle") }).click()
  await page.getByLabel(t("decks.editor.cardCount")).fill("0")
  await page.getByRole("button", { name: t("common.save") }).click()
  await expect(page.getByText(t("validation.required"))).toBeVisible()
  await app.captureScreen("deck-editor-invalid")

  await page.getByLabel(t("decks.editor.name")).fill("Wild Waters Oracle")
  await page.getByLabel(t("decks.editor.cardCount")).fill("44")
  await page.getByLabel(t("decks.editor.themes")).fill("nature, calm")
  await page.getByRole("button", { name: t("decks.editor.addTheme") }).click()
  await app.chooseFiles(
    page.getByRole("button", { name: t("photos.sources.gallery") }),
    "assets/icon.png",
  )
  await expect(page.locator("img").first()).toBeVisible()
  await page.getByLabel(t("decks.editor.notes")).scrollIntoViewIfNeeded()
  await app.captureScreen("deck-editor-filled")

  await page.getByRole("button", { name: t("common.close") }).click()
  await app.captureScreen("deck-editor-discard")

  await page.getByRole("button", { name: t("common.keepEditing") }).click()
  await page.getByRole("button", { name: t("common.save") }).click()
  await expect(page.getByRole("button", { name: /^Wild Waters Oracle/ })).toBeVisible()
  await app.captureScreen("decks-photo-cover")

  await page.getByRole("button", { name: /^Wild Waters Oracle/ }).click()
  await expect(page.getByText(t("decks.detail.noCards"))).toBeVisible()
  await app.captureScreen("deck-no-cards")
})

test("a deck with the longest texts", async ({ openApp, page, t }) => {
  const app = await openApp({ journal: "edgeCases", actions: ["loadSampleJournal"] })
  await page.getByRole("tab", { name: t("tabs.Decks") }).click()
  const deck = page.getByRole("button", { name: /^Whatever the lighthouse/ })
  await expect(deck).toBeVisible()
  await app.captureScreen("decks-longest-texts")

  await deck.click()
  await expect(page.getByRole("heading", { name: /^Whatever the lighthouse/ })).toBeVisible()
  await app.captureScreen("deck-longest-texts")

  await page.getByRole("button", { name: t("common.edit"), exact: true }).click()
  await expect(page.getByLabel(t("decks.editor.name"))).toBeVisible()
  await app.captureScreen("deck-editor-longest-name")

  await page.getByRole("button", { name: "4. Whatever" }).scrollIntoViewIfNeeded()
  await app.captureScreen("deck-editor-longest-themes")
})

test("many decks", async ({ openApp, page, t }) => {
  const app = await openApp({ journal: "fiveYears", isPremium: true })
  await page.getByRole("tab", { name: t("tabs.Decks") }).click()
  const searchField = page.getByRole("searchbox", { name: t("decks.list.search") })
  await expect(searchField).toBeVisible()
  await app.captureScreen("decks-many")

  await searchField.pressSequentially("zebra")
  await expect(page.getByText(t("decks.list.noMatches"))).toBeVisible()
  await app.captureScreen("decks-no-matches")
})

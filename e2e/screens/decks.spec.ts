import { DeckDriver } from "../support/DeckDriver"
import { expect, test } from "../support/fixtures"
import { scrollIntoView } from "../support/scrolling"

test("Decks, a tarot deck on the free tier and a wished deck", async ({ openApp, page, t }) => {
  const app = await openApp({ journal: "sample" })
  await app.openTab("Decks")
  await expect(page.getByRole("button", { name: /^Night Ferry Lenormand/ })).toBeVisible()
  await app.captureScreen("decks")

  const decks = new DeckDriver(page, t)
  await decks.openDeck("Saltmarsh Tarot")
  await app.captureScreen("deck-tarot-free")

  await decks.openSection("readings")
  await expect(page.getByText(t("decks.dormant.deck"))).toBeVisible()
  await app.captureScreen("deck-readings-free")

  await app.goBack()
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

  await scrollIntoView(page.getByText(t("decks.editor.suitsHint")))
  await app.captureScreen("deck-editor-suits")

  await page.getByRole("button", { name: t("common.delete") }).click()
  await app.captureScreen("deck-editor-delete")
})

test("a new deck", async ({ openApp, page, t }) => {
  const app = await openApp()
  await app.openTab("Decks")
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
  await scrollIntoView(page.getByLabel(t("decks.editor.notes")))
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
  await app.openTab("Decks")
  const deck = page.getByRole("button", { name: /^Whatever the lighthouse/ })
  await expect(deck).toBeVisible()
  await app.captureScreen("decks-longest-texts")

  await deck.click()
  await expect(page.getByRole("heading", { name: /^Whatever the lighthouse/ })).toBeVisible()
  await app.captureScreen("deck-longest-texts")

  await page.getByRole("button", { name: t("common.edit"), exact: true }).click()
  await expect(page.getByLabel(t("decks.editor.name"))).toBeVisible()
  await app.captureScreen("deck-editor-longest-name")

  await scrollIntoView(page.getByRole("button", { name: "4. Whatever" }))
  await app.captureScreen("deck-editor-longest-themes")

  await page.getByRole("button", { name: t("common.close") }).click()
  await app.runAction("deleteGuestDecks")
  await page.getByRole("button", { name: t("common.edit"), exact: true }).click()
  await expect(page.getByText(t("drafts.missing"))).toBeVisible()
  await app.captureScreen("editor-record-missing")
})

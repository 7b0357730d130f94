import { EditorDriver } from "../support/EditorDriver"
import { expect, test } from "../support/fixtures"

test("card picker", async ({ openApp, page, t }) => {
  const app = await openApp({ journal: "sample", isPremium: true })
  const editor = new EditorDriver(page, t)
  await editor.openNewReading()
  await editor.selectType("three")
  await expect(page.getByRole("radio", { name: t("cardPicker.categories.recent") })).toBeChecked()
  await app.captureScreen("picker-recent")

  await page.getByRole("radio", { name: t("cards.suits.cups") }).click()
  await app.captureScreen("picker-suit")

  await editor.searchBox.fill("thre")
  await app.captureScreen("picker-suggestions")

  await editor.searchBox.fill("x".repeat(81))
  await app.captureScreen("picker-name-too-long")

  await editor.searchBox.fill("3oC, Emp rx, Heron")
  await app.captureScreen("picker-ambiguous-line")

  await editor.searchBox.fill("3oC, tower rx, HP")
  await app.captureScreen("picker-line")

  await editor.getButton(t("cardPicker.addCards", { count: 3 })).click()
  await editor.getButton(new RegExp(`^${t("editor.positions.present")}`)).click()
  await editor.getButton(t("editor.card.options")).click()
  await app.captureScreen("picker-card-options")

  await editor.getButton(t("cardPicker.replace")).click()
  await editor.getButton(t("cardPicker.otherDeck")).click()
  const oracleOption = page.getByRole("radio", { name: /Oracle/ }).first()
  await expect(oracleOption).toBeInViewport()
  await app.captureScreen("picker-deck-list")

  await oracleOption.click()
  await expect(page.getByText("Ball of String")).toBeVisible()
  await app.captureScreen("picker-learned-cards")
})

test("card picker for a new oracle deck", async ({ openApp, page, t }) => {
  const app = await openApp()
  const editor = new EditorDriver(page, t)
  await editor.openNewReading()
  await editor.getButton(t("editor.deck.choose")).click()
  await page.getByRole("textbox", { name: t("editor.deck.name") }).fill("Tide Oracle")
  await app.captureScreen("picker-first-deck")

  await editor.getButton(t("common.done")).click()
  await editor.getEmptySlot().click()
  await expect(page.getByText(t("cardPicker.emptyDeck.title"))).toBeVisible()
  await app.captureScreen("picker-new-oracle-deck")

  await editor.searchBox.fill("Herno rx")
  await editor.searchBox.press("Enter")
  await editor.getButton(t("editor.card.options")).click()
  await editor.getButton(t("cardPicker.correct")).click()
  await editor.searchBox.fill("Heron")
  await app.captureScreen("picker-correct-name")
})

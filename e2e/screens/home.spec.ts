import { EditorDriver } from "../support/EditorDriver"
import { expect, test } from "../support/fixtures"

const LONGEST_PEN_NAME = "Wilhelmina Featherstonehaugh M"

test("the five tabs on first launch", async ({ openApp, page, t }) => {
  const app = await openApp()

  await expect(page.getByText(t("home.empty.title"))).toBeVisible()
  await app.captureScreen("home-empty")

  await app.openTab("Journal")

  await expect(page.getByText(t("journal.empty.title"))).toBeVisible()
  await app.captureScreen("journal-empty")

  await app.openTab("Calendar")
  await expect(page.getByText(t("calendar.locked.title"))).toBeVisible()
  await app.captureScreen("calendar-locked")

  await app.openTab("Statistics")
  await expect(page.getByText(t("statistics.empty.title"))).toBeVisible()
  await app.captureScreen("statistics-empty")

  await app.openTab("Decks")
  await expect(page.getByText(t("decks.empty.owned.title"))).toBeVisible()
  await app.captureScreen("decks-empty")

  await page.getByRole("tab", { name: t("decks.statuses.wished") }).click()
  await expect(page.getByText(t("decks.empty.wished.title"))).toBeVisible()
  await app.captureScreen("decks-empty-wish-list")
})

test("Home on the premium tier with the longest texts", async ({ openApp, page, t }) => {
  const app = await openApp({ journal: "edgeCases", isPremium: true, time: "2027-01-22T21:30:00Z" })
  await page.getByRole("button", { name: t("home.settings") }).click()
  await page.getByRole("button", { name: t("settings.editProfile") }).click()
  await page.getByLabel(t("profile.penName")).fill(LONGEST_PEN_NAME)
  await page.getByRole("button", { name: t("common.save") }).click()
  await expect(page.getByRole("button", { name: t("settings.editProfile") })).toBeVisible()
  await app.goBack()

  await expect(page.getByText(t("home.latestReadings"))).toBeVisible()
  await app.captureScreen("home-longest-texts")
})

test("Home with readings, with only dormant readings and with drafts", async ({
  openApp,
  page,
  t,
}) => {
  const app = await openApp({ journal: "sample" })
  const editor = new EditorDriver(page, t)
  await expect(page.getByText(t("home.latestReadings"))).toBeVisible()
  await app.captureScreen("home")

  await app.runAction("advanceOneMonth")
  await expect(page.getByText(t("home.empty.dormantTitle"))).toBeVisible()
  await app.captureScreen("home-all-dormant")

  await app.runAction("resetClock")
  await editor.openNewReading()
  await editor.fillQuestion("What am I not seeing?")
  await editor.enterCards("moon, tower rx, star")
  await expect(editor.searchBox).toBeHidden()
  await editor.getButton(t("common.close")).click()
  await app.captureScreen("editor-close")

  await editor.getButton(t("drafts.close.keep")).click()
  await editor.openNewReading()
  await editor.interpretation.fill("Only a first thought")
  await editor.getButton(t("common.close")).click()
  await editor.getButton(t("drafts.close.keep")).click()
  await expect(page.getByText(t("drafts.resume"))).toBeVisible()
  await app.captureScreen("home-drafts")
})

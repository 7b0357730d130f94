import { buildPhotoFile } from "../support/buildPhotoFile"
import { EditorDriver } from "../support/EditorDriver"
import { expect, test } from "../support/fixtures"
import { scrollIntoView } from "../support/scrolling"

test("a reading from start to finish", async ({ openApp, page, t }) => {
  const app = await openApp({ journal: "sample" })
  const editor = new EditorDriver(page, t)
  await editor.openNewReading()
  await app.captureScreen("editor-new")

  await editor.fillQuestion("What wants my attention?")
  await editor.selectType("three")
  await editor.submitCardLine("2oS rx, star")
  await editor.getButton(t("common.close")).click()
  await editor.interpretation.click()
  await page.keyboard.type("I have been calling it a hard choice, but it is ")
  await page.getByRole("switch", { name: t("editor.formats.bold") }).click()
  await expect(editor.interpretation).toBeFocused()
  await page.keyboard.type("already made.")
  await app.captureScreen("editor-three-cards")

  await app.chooseFiles(
    editor.getButton(t("photos.sources.gallery")),
    [20, 200].map(buildPhotoFile),
  )
  // The chips below the photos move until the import ends.
  await expect(editor.getButton(t("photos.remove", { number: 2 }))).toBeEnabled()
  await editor.getButton(t("reading.notes")).click()
  await page.getByRole("textbox", { name: t("reading.notes") }).fill("Drawn before breakfast.")
  await editor.getButton(t("editor.followUp.add")).click()
  await expect(page.getByRole("radio", { name: t("editor.followUp.inOneWeek") })).toBeInViewport()
  await app.captureScreen("editor-follow-up")
  await page.getByRole("radio", { name: t("editor.followUp.inOneWeek") }).click()
  await app.captureScreen("editor-photos-and-notes")

  await editor.getButton(t("photos.position", { number: 2, total: 2 })).click()
  await expect(
    page.getByRole("heading", { name: t("photos.position", { number: 2, total: 2 }) }),
  ).toBeVisible()
  // The viewer is dark in both themes, and axe does not check the contrast of icons.
  await expect(editor.getButton(t("common.close")).locator("path")).toHaveCSS(
    "stroke",
    "rgb(244, 239, 230)",
  )
  await app.captureScreen("photo-viewer")

  await app.restart()
  await expect(page.getByText(t("drafts.restored"))).toBeVisible()
  await app.captureScreen("editor-restored")

  await editor.getButton(t("common.close")).click()
  await app.captureScreen("editor-discard")
})

test("large and custom spreads", async ({ openApp, page, t }) => {
  const app = await openApp({ journal: "sample" })
  const editor = new EditorDriver(page, t)
  await editor.openNewReading()
  await editor.selectType("celtic_cross")
  await editor.submitCardLine("3oC, XVI rx, HP, 10 pents, KnW, XIX, AoS")
  await editor.getButton(t("common.close")).click()
  await app.captureScreen("editor-celtic-cross")

  await editor.selectType("custom")
  await app.captureScreen("editor-custom-spread")
})

test("choosing a deck", async ({ openApp, page, t }) => {
  const app = await openApp({ journal: "sample", isPremium: true })
  const editor = new EditorDriver(page, t)
  await editor.openNewReading()
  await editor.getButton(new RegExp(`^${t("editor.deck.title")}, `)).click()
  const addButton = editor.getButton(t("cardPicker.deck.add"))
  await expect(addButton).toBeInViewport()
  await app.captureScreen("editor-deck-list")

  await addButton.click()
  await page
    .getByRole("textbox", { name: t("editor.deck.name") })
    .fill("Borrowed oracle ".repeat(5))
  await app.captureScreen("editor-deck-name")

  await editor.getButton(t("common.done")).click()
  await editor.enterCards(
    "The lighthouse keeper who waited all winter for a letter from the other shore rx",
  )
  await editor.fillQuestion(
    "What would change if I stopped asking for permission first? ".repeat(2),
  )
  await app.captureScreen("editor-long-text")
})

test("notices and errors", async ({ openApp, page, t }) => {
  const app = await openApp({ actions: ["toggleCameraDenied"] })
  const editor = new EditorDriver(page, t)
  await editor.openNewReading()
  await editor.getButton(t("common.save")).click()
  await expect(page.getByText(t("validation.emptyReading"))).toBeInViewport()
  await app.captureScreen("editor-invalid")

  await editor.enterCards("XVIII")
  await editor.getButton(t("photos.sources.camera")).click()
  await scrollIntoView(editor.getButton(t("common.openSettings")))
  await app.captureScreen("editor-camera-denied")

  await editor.getButton(new RegExp(`^${t("editor.time")}`)).click()
  await app.submitDateTimePicker({ date: "2026-11-02" })
  await app.runAction("toggleDatabaseWriteFailure")
  await editor.getButton(t("common.save")).click()
  await expect(page.getByText(t("drafts.errors.saveFailed"))).toBeVisible()
  await app.captureScreen("editor-old-date-and-failed-save")
})

test("no quota left", async ({ openApp, page, t }) => {
  const app = await openApp({ journal: "sample" })
  const editor = new EditorDriver(page, t)
  // The sample journal has used three of the five free readings.
  for (const line of ["XVII", "XIX"]) {
    await editor.openNewReading()
    await editor.enterCards(line)
    await editor.getButton(t("common.save")).click()
    await editor.getButton(t("common.back")).click()
  }

  await editor.openNewReading()
  await expect(page.getByText(t("editor.quota.title"))).toBeVisible()
  await app.captureScreen("editor-no-quota")
})

test("interpretations with several paragraphs and with a long one", async ({
  openApp,
  page,
  t,
}) => {
  const app = await openApp()
  const editor = new EditorDriver(page, t)
  await editor.openNewReading()
  await editor.interpretation.pressSequentially("The same card again.\nThis time I listened.")
  await editor.getButton(t("common.save")).click()

  await expect(editor.getButton(t("common.edit"))).toBeVisible()
  await app.captureScreen("reading-paragraphs")

  await app.goBack()
  await editor.openNewReading()
  await editor.interpretation.fill("The same card again, and this time I listened. ".repeat(40))
  await editor.getButton(t("editor.hideKeyboard")).waitFor()
  await page.keyboard.type("At last.")

  await expect(page.getByRole("switch", { name: t("editor.formats.bold") })).toBeInViewport()
  await app.captureScreen("editor-long-interpretation")
})

test("a photo whose file is missing", async ({ openApp, page, t }) => {
  const app = await openApp()
  const editor = new EditorDriver(page, t)
  const thumbnail = page.getByRole("button", {
    name: t("photos.position", { number: 1, total: 1 }),
  })
  await editor.openNewReading()
  await editor.fillQuestion("Where is the photo?")
  await editor.enterCards("XVIII")
  await app.chooseFiles(editor.getButton(t("photos.sources.gallery")), buildPhotoFile(20))
  await editor.getButton(t("common.save")).click()
  await editor.getButton(t("common.edit")).waitFor()
  await app.runAction("deletePhotoFiles")
  await editor.getButton(/Where is the photo/).click()
  await scrollIntoView(thumbnail)
  await app.captureScreen("photo-missing-thumbnail")

  await thumbnail.click()
  await expect(page.getByRole("heading", { name: t("photos.missing") })).toBeVisible()
  await app.captureScreen("photo-missing")
})

import { buildPhotoFile } from "../support/buildPhotoFile"
import { EditorDriver } from "../support/EditorDriver"
import { expect, test } from "../support/fixtures"

test("a reading with cards, formatted text and a photo is found after a restart", async ({
  openApp,
  page,
  t,
}) => {
  const app = await openApp()
  const editor = new EditorDriver(page, t)
  await editor.openNewReading()
  await editor.fillQuestion("Should I take the studio?")
  await editor.selectType("three")
  await editor.submitCardLine("3oC, tower rx, HP")
  await editor.interpretation.pressSequentially("Sign it before the ")
  await page.getByRole("switch", { name: "Bold" }).click()
  await expect(editor.interpretation).toBeFocused()
  await page.keyboard.type("equinox")
  await app.chooseFiles(editor.getButton("Gallery"), buildPhotoFile(20))
  await editor.getButton("Save").click()
  await editor.getButton("Edit").waitFor()

  await app.restart()
  await page.getByRole("tab", { name: "Journal" }).click()
  await page.getByRole("searchbox").fill("solstice")
  await page.getByText("No readings match").waitFor()
  await page.getByRole("searchbox").fill("equin")
  await editor.getButton(/Should I take the studio/).click()

  await expect(page.getByText("equinox").last()).toHaveCSS("font-family", "Inter_700Bold")
  await expect(page.getByText("The High Priestess").last()).toBeVisible()
  await expect(editor.getButton("Photo 1 of 1").locator("img")).toHaveJSProperty(
    "naturalWidth",
    1600,
  )
})

test("formatted text in a draft survives two restarts", async ({ openApp, page, t }) => {
  const app = await openApp()
  const editor = new EditorDriver(page, t)
  await editor.openNewReading()
  await editor.interpretation.pressSequentially("- Call the landlord")
  // The picker opens only after the draft has been written.
  await app.chooseFiles(editor.getButton("Camera"), [])

  await app.restart()
  await editor.interpretation.waitFor()
  await app.restart()

  await expect(editor.interpretation.getByRole("listitem")).toHaveText("Call the landlord")
})

test("a double tap zooms a photo", async ({ openApp, page, t }) => {
  const app = await openApp()
  const editor = new EditorDriver(page, t)
  await editor.openNewReading()
  await app.chooseFiles(editor.getButton("Gallery"), buildPhotoFile(20))
  await editor.getButton("Photo 1 of 1").click()
  await page.getByRole("heading", { name: "Photo 1 of 1" }).waitFor()
  const image = page.locator("img:visible")
  await image.waitFor()

  await page.mouse.dblclick(195, 420)

  await expect.poll(async () => (await image.boundingBox())?.width).toBe(975)
})

test("the interpretation of the tallest five-card spread starts on the first screen", async ({
  openApp,
  page,
  t,
}) => {
  await openApp()
  const editor = new EditorDriver(page, t)
  const placeholderLine = editor.interpretation.locator("p").first()
  await editor.openNewReading()

  await editor.selectPreset("relationship")
  await expect(placeholderLine).toBeInViewport({ ratio: 1 })
  await editor.enterCards("I, II, III, IV, V")

  await expect(editor.getButton("Next card")).toBeVisible()
  await expect(placeholderLine).toBeInViewport({ ratio: 1 })
})

test("a dragged position snaps to the grid", async ({ openApp, page, t }) => {
  await openApp()
  const editor = new EditorDriver(page, t)
  await editor.openNewReading()
  await editor.openSpreadChooser()
  await editor.getButton("Design one").click()
  const position = page.getByRole("radio", { name: "Card 1" })
  await position.hover()
  const start = (await position.boundingBox())!

  await page.mouse.down()
  await page.mouse.move(start.x + start.width / 2 + 69, start.y + start.height / 2 + 3, {
    steps: 23,
  })
  await page.mouse.up()

  // A card is 64 points wide, and the grid has five steps in a card width.
  await expect.poll(async () => Math.round((await position.boundingBox())!.x - start.x)).toBe(64)
  expect((await position.boundingBox())!.y).toBeCloseTo(start.y, 0)
  await expect(page.getByRole("radio", { name: "My own" })).toBeChecked()
})

import { DataTransferDriver } from "../support/DataTransferDriver"
import { expect, test } from "../support/fixtures"

/** In CSS pixels: the printable width of A4 on iOS, which is narrower than on Android. */
const PRINT_WIDTH = 616

test("a backup carries a reading and its photo to another phone", async ({
  openApp,
  openSecondPhone,
  t,
}) => {
  const source = new DataTransferDriver(await openApp(), t)
  await source.saveReadingWithPhoto("Should I move?")
  await source.getButton("Back").click()
  await source.openScreen()
  await source.getButton("Make a backup").click()
  const archive = await source.downloadResult()

  const secondPhone = await openSecondPhone()
  const target = new DataTransferDriver(secondPhone, t)
  await target.openScreen()
  await target.pickBackup(archive)
  await secondPhone.page.getByRole("button", { name: "Restore", exact: true }).click()
  await target.getButton("Done").waitFor()
  await secondPhone.restart()
  await target.getButton("Should I move?").click()

  await expect(target.getButton("Photo 1 of 1").locator("img")).toHaveJSProperty(
    "naturalWidth",
    1600,
  )
})

test("a reading's PDF has its reduced photo and the app's fonts", async ({ openApp, page, t }) => {
  const driver = new DataTransferDriver(await openApp(), t)
  await driver.saveReadingWithPhoto("Should I move?")

  await driver.getButton("Share").click()
  await driver.getButton("Share as PDF").click()

  const photo = page.frameLocator("#print-frame").locator("img")
  await expect(photo).toHaveJSProperty("naturalWidth", 900)
  const loadedFamilies = await photo.evaluate(async () =>
    [...(await document.fonts.ready)]
      .filter(font => font.status === "loaded")
      .map(font => font.family),
  )
  expect(new Set(loadedFamilies)).toEqual(new Set(["Fraunces", "Inter"]))
})

test("the longest texts and largest spreads fit the width of a PDF page", async ({
  openApp,
  page,
  context,
  t,
}) => {
  const driver = new DataTransferDriver(await openApp({ journal: "edgeCases" }), t)
  await driver.openScreen()
  await driver.getButton("Make a PDF").click()
  await driver.getButton("Save to a folder").click()

  const printPage = await context.newPage()
  await printPage.setViewportSize({ width: PRINT_WIDTH, height: 900 })
  await printPage.setContent((await page.locator("#print-frame").getAttribute("srcdoc"))!)

  await expect(printPage.locator("html")).toHaveJSProperty("scrollWidth", PRINT_WIDTH)
})

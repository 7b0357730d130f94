import { expect, test } from "../support/fixtures"

test.use({ deviceScaleFactor: 1 })

test("all catalog faces, without names and numerals", async ({ openApp, page }) => {
  const app = await openApp()
  // Resized after the start, because a wide window would open the app in the phone frame.
  await page.setViewportSize({ width: 1820, height: 1660 })

  await app.runAction("toggleCardGallery")

  await expect(page.locator("svg")).toHaveCount(114)
  await app.captureScreen("card-faces")
})

import { expect, test } from "../support/fixtures"

// These tests close their page, or load it without `openApp`.
test.use({ reuseContext: false })

test("a second tab explains that the preview is already open", async ({ openApp, context }) => {
  await openApp()
  const secondTab = await context.newPage()

  await secondTab.goto("/")

  await expect(secondTab.getByText("Already open in another tab")).toBeVisible()
})

test("a second tab takes over when the first one closes", async ({ openApp, page, context }) => {
  await openApp()
  const secondTab = await context.newPage()
  await secondTab.goto("/")
  await secondTab.getByText("Already open in another tab").waitFor()

  await page.close()

  await expect(secondTab.getByRole("tab", { name: "Journal" })).toBeVisible()
})

test("the controls of a wide window act on the app in its frame", async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 })
  await page.goto("/")
  const appFrame = page.frameLocator("iframe")

  await page.getByRole("button", { name: "Load the sample journal" }).click()

  await expect(appFrame.getByRole("tab", { name: "Journal" })).toBeVisible()
})

test("erasing the app returns it to a fresh install", async ({ openApp, page }) => {
  const app = await openApp({ journal: "sample", isPremium: true })

  await app.runAction("resetApp")

  await expect(page.getByRole("button", { name: "Skip" })).toBeVisible()
})

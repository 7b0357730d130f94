import { expect, test } from "../support/fixtures"

test.use({ viewport: { width: 320, height: 568 } })

test.beforeEach(async ({ openApp, page }) => {
  await openApp({ journal: "sample", isPremium: true })
  await page.getByRole("tab", { name: "Calendar" }).click()
})

test("a day is 44 points wide on the smallest phone", async ({ page }) => {
  const bounds = await page.getByRole("radio", { name: /^Today/ }).boundingBox()

  expect(bounds?.width).toBeGreaterThanOrEqual(44)
})

test("the day's first reading needs no scrolling", async ({ page }) => {
  await expect(page.getByRole("button", { name: /tell Mum/ })).toBeInViewport({ ratio: 0.8 })
})

test("a swipe to the right shows the previous month", async ({ page }) => {
  const today = page.getByRole("radio", { name: /^Today/ })

  await page.getByRole("radio", { name: "Monday 4 January" }).dragTo(today, { steps: 8 })

  await expect(page.getByRole("button", { name: "December 2026" })).toBeVisible()
})

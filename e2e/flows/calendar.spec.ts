import { expect, test } from "../support/fixtures"

test.use({ viewport: { width: 320, height: 568 } })

test("the calendar works on the smallest phone", async ({ openApp, page }) => {
  await openApp({ journal: "sample", isPremium: true })
  await page.getByRole("tab", { name: "Calendar" }).click()
  const today = page.getByRole("radio", { name: /^Today/ })

  await test.step("a day is 44 points wide", async () => {
    expect((await today.boundingBox())?.width).toBeGreaterThanOrEqual(44)
  })

  await test.step("the day's first reading needs no scrolling", async () => {
    await expect(page.getByRole("button", { name: /tell Mum/ })).toBeInViewport({ ratio: 0.8 })
  })

  await test.step("a swipe to the right shows the previous month", async () => {
    await page.getByRole("radio", { name: "Monday 4 January" }).dragTo(today, { steps: 8 })
    await expect(page.getByRole("button", { name: "December 2026" })).toBeVisible()
  })
})

import type { Page } from "@playwright/test"

import { expect, test } from "../support/fixtures"

// About 90 readings from the top, which is several pages.
const DISTANT_MONTH = "April 2026"

async function scrollToDistantMonth(page: Page): Promise<void> {
  await page.mouse.move(200, 500)
  await expect(async () => {
    await page.mouse.wheel(0, 600)
    await expect(page.getByRole("heading", { name: DISTANT_MONTH })).toBeVisible({ timeout: 200 })
  }).toPass({ intervals: [0] })
}

test.beforeEach(async ({ openApp, page }) => {
  await openApp({ journal: "medium", isPremium: true })
  await page.getByRole("tab", { name: "Journal" }).click()
  await expect(page.getByRole("heading", { name: "January 2027" })).toBeVisible()
})

test("scrolling loads further pages and keeps only nearby rows mounted", async ({ page }) => {
  await scrollToDistantMonth(page)

  expect(await page.getByRole("button", { name: /2026 ·/ }).count()).toBeLessThan(30)
})

test("a search returns the list to its first result and keeps the focus", async ({ page }) => {
  await scrollToDistantMonth(page)

  await page.getByRole("searchbox").fill("the")

  await expect(page.getByText(/^[\d,]+ readings$/)).toBeInViewport()
  await expect(page.getByRole("searchbox")).toBeFocused()
})

test("the list keeps its position until its tab is pressed again", async ({ page }) => {
  await scrollToDistantMonth(page)
  await page.getByRole("button", { name: "Apr 2026" }).first().click()

  await page.getByRole("button", { name: "Back", exact: true }).click()
  await expect(page.getByRole("heading", { name: DISTANT_MONTH })).toBeVisible()

  await page.getByRole("tab", { name: "Journal" }).click()
  await expect(page.getByRole("heading", { name: "January 2027" })).toBeInViewport()
})

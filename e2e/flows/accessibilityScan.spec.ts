import { findSeriousViolations } from "../support/accessibilityScan"
import { expect, test } from "../support/fixtures"

test("the accessibility scan reports text with low contrast", async ({ openApp, page }) => {
  await openApp()
  const heading = page.getByRole("heading", { name: "Your first page is waiting" })

  await heading.evaluate(element => element.style.setProperty("color", "#dddddd"))

  expect(await findSeriousViolations(page)).toEqual([expect.stringContaining("color-contrast")])
})

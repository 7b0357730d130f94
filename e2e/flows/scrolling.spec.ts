import { expect, test } from "../support/fixtures"
import { scrollIntoView } from "../support/scrolling"

test("scrollIntoView follows an element that is replaced before it is stable", async ({ page }) => {
  await page.setContent(`<button style="margin-top: 2000px">Retry</button>`)
  const button = page.getByRole("button")
  await button.evaluate(element => {
    const animation = element.animate({ marginLeft: "200px" }, 1_000)
    void animation.finished.then(() => element.replaceWith(element.cloneNode(true)))
  })

  await scrollIntoView(button)

  await expect(button).toBeInViewport()
})

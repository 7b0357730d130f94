import { expect, type Locator } from "@playwright/test"

const RETRY_OPTIONS = { intervals: [0], timeout: 30_000 }

/** Resolves `locator` again if its element is detached, as `click` does by itself. */
export async function scrollIntoView(locator: Locator): Promise<void> {
  await expect(() => locator.scrollIntoViewIfNeeded()).toPass(RETRY_OPTIONS)
}

/** Scrolls `locator` to the top of the screen. Content below the window mounts on the first scroll. */
export async function scrollToTop(locator: Locator): Promise<void> {
  const { mouse } = locator.page()
  await expect(async () => {
    if ((await locator.count()) > 0) return
    await mouse.move(4, 300)
    await mouse.wheel(0, 1)
    await locator.waitFor({ timeout: 300 })
  }).toPass(RETRY_OPTIONS)
  await locator.evaluate(element => element.scrollIntoView())
}

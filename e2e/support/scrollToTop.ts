import type { Locator } from "@playwright/test"

export function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate(element => element.scrollIntoView())
}

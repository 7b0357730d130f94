import type { Page } from "@playwright/test"
import type Axe from "axe-core"

/** Defined in the page by the script at AXE_PATH. */
declare const axe: typeof Axe

const AXE_PATH = require.resolve("axe-core/axe.min.js")
// Keyboard scrolling, page structure and user style sheets have no phone equivalent.
const BROWSER_ONLY_RULES = [
  "scrollable-region-focusable",
  "region",
  "landmark-one-main",
  "page-has-heading-one",
  "skip-link",
  "avoid-inline-spacing",
]
// axe does not check the contrast of text under another element, even under a transparent one.
const HIDDEN_TOAST_HOST_CSS = `
  [data-testid="toast-host"] { visibility: hidden }
  [data-testid="toast-host"] > * { visibility: visible }`

export async function findSeriousViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => "axe" in window))) {
    await page.addScriptTag({ path: AXE_PATH })
    await page.addStyleTag({ content: HIDDEN_TOAST_HOST_CSS })
  }
  // Filters in the page, because the whole report is slow to serialize.
  return page.evaluate(async disabledRules => {
    const { violations } = await axe.run({
      rules: Object.fromEntries(disabledRules.map(id => [id, { enabled: false }])),
      reporter: "no-passes",
      iframes: false,
      preload: false,
      selectors: false,
    })
    return violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html, any, all, none }) => {
          const messages = [...any, ...all, ...none].map(check => check.message)
          return `${id}: ${messages.join("; ")}\n${html}`
        }),
      )
  }, BROWSER_ONLY_RULES)
}

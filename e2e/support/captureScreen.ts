import { mkdir, writeFile } from "node:fs/promises"
import path from "node:path"

import { expect, test, type Page } from "@playwright/test"
import type Axe from "axe-core"

/** Defined in the page by the script at AXE_PATH. */
declare const axe: typeof Axe

const AXE_PATH = require.resolve("axe-core/axe.min.js")
const OUTPUT_DIRECTORY = path.join(__dirname, "../screenshots")
// Keyboard scrolling, page structure and user style sheets have no phone equivalent.
const BROWSER_ONLY_RULES = [
  "scrollable-region-focusable",
  "region",
  "landmark-one-main",
  "page-has-heading-one",
  "skip-link",
  "avoid-inline-spacing",
]

/** Writes e2e/screenshots/<project>/<name>.png, and fails the test on a serious axe violation. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const { project } = test.info()
  const directory = path.join(OUTPUT_DIRECTORY, project.name)
  await mkdir(directory, { recursive: true })
  await writeFile(path.join(directory, `${name}.png`), await takeStableScreenshot(page))

  if (project.metadata.isAccessibilityScanSkipped) return
  // A toast that fades out during a scan has low contrast, so only a lasting violation fails.
  await expect
    .configure({ soft: true })
    .poll(() => findSeriousViolations(page), { message: `axe violations on "${name}"` })
    .toEqual([])
}

async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let latestImage: Buffer = Buffer.alloc(0)

  async function isScreenUnchanged(): Promise<boolean> {
    const previousImage = latestImage
    latestImage = await page.screenshot({ animations: "disabled" })
    return latestImage.equals(previousImage)
  }

  await expect
    .poll(isScreenUnchanged, { message: "the screen stops changing", intervals: [0] })
    .toBe(true)
  return latestImage
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => "axe" in window))) await page.addScriptTag({ path: AXE_PATH })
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

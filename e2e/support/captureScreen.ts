import { mkdir, writeFile } from "node:fs/promises"
import path from "node:path"

import { expect, test, type Page } from "@playwright/test"

import { findSeriousViolations } from "./accessibilityScan"

const OUTPUT_DIRECTORY = path.join(__dirname, "../screenshots")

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

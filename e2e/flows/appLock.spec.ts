import type { TFunction } from "i18next"

import type { AppDriver } from "../support/AppDriver"
import { EditorDriver } from "../support/EditorDriver"
import { expect, test } from "../support/fixtures"

async function openEditorWithLock(app: AppDriver, t: TFunction): Promise<EditorDriver> {
  const editor = new EditorDriver(app.page, t)
  await app.enableAppLock()
  await editor.getButton("Back").click()
  await editor.openNewReading()
  return editor
}

async function lockApp(app: AppDriver): Promise<void> {
  await app.runAction("toggleUnlockRejected")
  await app.setAppState("background")
  await app.advanceClock(60_000)
  await app.setAppState("active")
  await app.page.getByText("Your journal is locked").waitFor()
}

for (const [overlayName, buttonName] of [
  ["sheet", /Choose a deck/],
  ["dialog", /Date and time/],
] as const) {
  test(`the lock covers an open ${overlayName}`, async ({ openApp, page, t }) => {
    const app = await openApp()
    const editor = await openEditorWithLock(app, t)
    await editor.getButton(buttonName).click()
    const heading = page.getByRole("dialog").getByRole("heading")
    await heading.hover()
    const { x, y } = (await heading.boundingBox())!

    await lockApp(app)

    const topDialogName = await page.evaluate(
      point => document.elementFromPoint(point.x, point.y)?.closest("[aria-modal]")?.ariaLabel,
      { x, y },
    )
    expect(topDialogName).toBe("Your journal is locked")
  })
}

test("a draft is still open after unlocking", async ({ openApp, t }) => {
  const app = await openApp()
  const editor = await openEditorWithLock(app, t)
  await editor.interpretation.fill("Half a thought")
  await lockApp(app)

  await app.runAction("toggleUnlockRejected")
  await editor.getButton("Unlock journal").click()

  await expect(editor.getButton("Save")).toBeVisible()
  await expect(editor.interpretation).toHaveText("Half a thought")
})

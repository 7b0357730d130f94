import { expect, test } from "../support/fixtures"

test("the lock's setting and the locked app", async ({ openApp, page, t }) => {
  const app = await openApp()
  await app.enableAppLock()
  await app.captureScreen("app-lock-setting")

  await app.runAction("toggleUnlockRejected")
  await app.restart()

  await expect(page.getByText(t("appLock.title"))).toBeVisible()
  await app.captureScreen("app-lock-locked")
})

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

test("the lock's setting on a phone without a passcode", async ({ openApp, page, t }) => {
  const app = await openApp({ actions: ["togglePasscodeRemoved"] })

  await page.getByRole("button", { name: t("settings.title") }).click()

  await page.getByText(t("appLock.needsPasscode")).scrollIntoViewIfNeeded()
  await app.captureScreen("app-lock-no-passcode")
})

import { expect, test } from "../support/fixtures"
import { scrollIntoView } from "../support/scrolling"

const CACHE_LIFETIME_MS = 72 * 60 * 60 * 1000

test("settings", async ({ openApp, page, t }) => {
  const app = await openApp()
  await page.getByRole("button", { name: t("settings.title") }).click()
  await page.getByRole("switch", { name: t("reminders.label") }).click()
  await app.captureScreen("settings")

  for (const [name, label] of [
    ["settings-pace", t("profile.pace")],
    ["settings-appearance", t("settings.appearance")],
    ["settings-language", t("settings.language")],
  ] as const) {
    await page.getByRole("button", { name: label }).click()
    await expect(page.getByRole("radio").last()).toBeInViewport()
    await app.captureScreen(name)
    await page.getByRole("button", { name: t("common.close") }).click()
  }

  await scrollIntoView(page.getByText(/^Duskleaf \d/))
  await app.captureScreen("settings-end")

  await page.getByRole("button", { name: t("settings.erase.label") }).click()
  await expect(page.getByText(t("settings.erase.body"))).toBeVisible()
  await app.captureScreen("settings-erase")
})

test("settings without notifications, a passcode or deleted records", async ({
  openApp,
  page,
  t,
}) => {
  const app = await openApp({ actions: ["toggleNotificationsDenied", "togglePasscodeRemoved"] })
  await page.getByRole("button", { name: t("settings.title") }).click()
  await page.getByRole("switch", { name: t("reminders.label") }).click()
  await expect(page.getByText(t("reminders.permissionDenied"))).toBeVisible()
  await app.captureScreen("settings-notifications-denied")

  await scrollIntoView(page.getByText(t("appLock.needsPasscode")))
  await app.captureScreen("app-lock-no-passcode")

  await page.getByRole("button", { name: t("deletion.list.title") }).click()
  await expect(page.getByText(t("deletion.list.emptyTitle"))).toBeVisible()
  await app.captureScreen("recently-deleted-empty")
})

test("subscription statuses and the profile editor", async ({ openApp, page, t }) => {
  const app = await openApp()
  await page.getByRole("button", { name: t("settings.title") }).click()

  for (const [status, action] of [
    ["trial", "startTrial"],
    ["grace", "enterGracePeriod"],
    ["expired", "expireSubscription"],
    ["active", "activateSubscription"],
  ] as const) {
    await app.runAction(action)
    const statusLabel = t(`billing.subscription.statuses.${status}`)
    await expect(page.getByText(statusLabel, { exact: true })).toBeVisible()
    await app.captureScreen(`settings-subscription-${status}`)
  }

  await app.runAction("toggleBillingUnavailable")
  await app.advanceClock(CACHE_LIFETIME_MS)
  await expect(page.getByText(t("billing.subscription.statuses.stale"))).toBeVisible()
  await app.captureScreen("settings-subscription-stale")

  const editButton = page.getByRole("button", { name: t("settings.editProfile") })
  await editButton.click()
  await page.getByRole("textbox").fill("Wilhelmina Montgomery-Whitmore")
  await app.captureScreen("profile-editor")

  await page.getByRole("button", { name: t("common.save") }).click()
  await expect(editButton).toBeVisible()
  await app.captureScreen("settings-long-name")
})

test("a profile draft", async ({ openApp, page, t }) => {
  const app = await openApp()
  await page.getByRole("button", { name: t("settings.title") }).click()
  await page.getByRole("button", { name: t("settings.editProfile") }).click()
  await page.getByRole("textbox").fill("Juniper")
  await page.getByRole("button", { name: t("common.close") }).click()
  await page.getByRole("button", { name: t("drafts.close.keep") }).click()
  await page.getByRole("button", { name: t("common.back"), exact: true }).click()
  await page.getByText(t("drafts.labels.profile")).click()

  await expect(page.getByText(t("drafts.restored"))).toBeVisible()
  await app.captureScreen("profile-editor-draft")
})

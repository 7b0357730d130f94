import type { Page } from "@playwright/test"
import type { TFunction } from "i18next"

import { expect, test } from "../support/fixtures"

async function openPaywall(page: Page, t: TFunction) {
  await page.getByRole("tab", { name: t("tabs.Calendar") }).click()
  await page.getByRole("button", { name: t("common.unlock") }).click()
}

test("paywall with a trial", async ({ openApp, page, t }) => {
  const app = await openApp()
  await openPaywall(page, t)
  const purchaseButton = page.getByRole("button", { name: t("billing.paywall.trial.action") })
  await expect(purchaseButton).toBeVisible()
  await app.captureScreen("paywall-trial")

  await page.getByRole("button", { name: t("billing.paywall.restore") }).click()
  await expect(page.getByText(t("billing.paywall.results.nothingToRestore"))).toBeVisible()
  await app.captureScreen("paywall-nothing-to-restore")

  await app.runAction("toggleBillingCancelled")
  await purchaseButton.click()
  await expect(page.getByText(t("billing.paywall.results.cancelled"))).toBeVisible()
  await app.captureScreen("paywall-cancelled")

  await app.runAction("toggleBillingUnavailable")
  await purchaseButton.click()
  await expect(page.getByText(t("billing.paywall.results.unavailable"))).toBeVisible()
  await app.captureScreen("paywall-purchase-failed")

  await app.runAction("toggleBillingPaused")
  await purchaseButton.click()
  await expect(purchaseButton).toBeDisabled()
  await app.captureScreen("paywall-purchasing")
})

for (const [name, action, textKey] of [
  ["paywall-no-trial", "expireSubscription", "billing.paywall.paid.action"],
  ["paywall-loading", "toggleBillingPaused", "billing.paywall.loading"],
  ["paywall-unavailable", "toggleBillingUnavailable", "common.retry"],
] as const) {
  test(name, async ({ openApp, page, t }) => {
    const app = await openApp()
    await app.runAction(action)
    await openPaywall(page, t)
    await page.getByText(t(textKey)).scrollIntoViewIfNeeded()
    await app.captureScreen(name)
  })
}

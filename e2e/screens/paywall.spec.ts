import type { Page } from "@playwright/test"
import type { TFunction } from "i18next"

import { expect, test } from "../support/fixtures"
import { scrollIntoView } from "../support/scrolling"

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

test("paywall while the store is unavailable, after a trial and while loading", async ({
  openApp,
  page,
  t,
}) => {
  const app = await openApp()
  const retryButton = page.getByRole("button", { name: t("common.retry") })
  await app.runAction("expireSubscription")
  await app.runAction("toggleBillingUnavailable")
  await openPaywall(page, t)
  await scrollIntoView(retryButton)
  await app.captureScreen("paywall-unavailable")

  await page.getByRole("button", { name: t("common.close") }).click()
  await app.runAction("toggleBillingUnavailable")
  await openPaywall(page, t)
  await scrollIntoView(page.getByText(t("billing.paywall.paid.action")))
  await app.captureScreen("paywall-no-trial")

  await app.runAction("toggleBillingPaused")
  await app.restart()
  await openPaywall(page, t)
  await scrollIntoView(page.getByText(t("billing.paywall.loading")))
  await app.captureScreen("paywall-loading")
})

import { expect } from "@playwright/test"
import type { TFunction } from "i18next"

import type { AppDriver } from "./AppDriver"

/** Starts on Home and ends on Settings. */
export async function enableAppLock({ page }: AppDriver, t: TFunction): Promise<void> {
  const lockSwitch = page.getByRole("switch", { name: t("appLock.label") })
  await page.getByRole("button", { name: t("settings.title") }).click()
  await lockSwitch.click()
  await expect(lockSwitch).toBeChecked()
}

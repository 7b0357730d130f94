import { expect, test } from "../support/fixtures"
import { ScreenDriver } from "../support/ScreenDriver"

test("Undo and Recently deleted", async ({ openApp, page, t }) => {
  const app = await openApp({ journal: "sample" })
  const driver = new ScreenDriver(page, t)
  await driver.getButton(/bring to the clinic/).click()
  await driver.getButton(t("common.delete")).click()
  await driver.getButton(t("deletion.confirmation.actions.reading")).click()
  await driver.getButton(t("reading.new")).waitFor()
  await app.captureScreen("deletion-undo")

  await app.runAction("deleteGuestDecks")
  await driver.getButton(t("home.settings")).click()
  await driver.getButton(t("deletion.list.title")).click()
  await expect(page.getByText(t("deletion.list.introduction"))).toBeVisible()
  await app.captureScreen("recently-deleted")

  await page
    .getByRole("button", { name: t("deletion.erasure.action") })
    .first()
    .click()
  await app.captureScreen("recently-deleted-erasure")
})

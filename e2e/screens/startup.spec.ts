import { expect, test } from "../support/fixtures"

test("a journal that fails to open", async ({ openApp, page, t }) => {
  const app = await openApp({ actions: ["toggleDatabaseOpenFailure"] })

  await expect(page.getByText(t("startup.openFailed.title"))).toBeVisible()
  await app.captureScreen("startup-open-failed")
})

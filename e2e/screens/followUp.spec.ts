import { expect, test } from "../support/fixtures"
import { scrollIntoView, scrollToTop } from "../support/scrolling"

const OUTCOME = "She only needed me to listen. We walked to the harbour and I gave no advice."

test("follow-up", async ({ openApp, page, t }) => {
  const app = await openApp({ journal: "sample", isPremium: true })
  const writeButton = page.getByRole("button", { name: t("followUp.write"), exact: true })
  await scrollIntoView(writeButton)
  await app.captureScreen("follow-up-due")

  await writeButton.click()
  await page.getByRole("textbox", { name: t("followUp.question") }).fill(OUTCOME)
  await app.captureScreen("follow-up-editor")

  await page.getByRole("button", { name: t("common.save"), exact: true }).click()
  await scrollToTop(page.getByRole("heading", { name: t("editor.outcome"), exact: true }))
  await app.captureScreen("follow-up-outcome")

  await app.goBack()
  await scrollToTop(page.getByText(t("followUp.anniversary.overline"), { exact: true }))
  await app.captureScreen("follow-up-anniversary")
})

test("follow-up on the free tier", async ({ openApp, page, t }) => {
  const app = await openApp({ journal: "sample" })
  await page.getByRole("button", { name: "What does Bryony need from me?" }).click()
  await scrollToTop(page.getByRole("heading", { name: t("editor.outcome"), exact: true }))
  await app.captureScreen("follow-up-no-outcome")

  await app.goBack()
  await page.getByRole("button", { name: t("followUp.postpone.action"), exact: true }).click()
  await expect(page.getByText(t("editor.followUp.remove"))).toBeInViewport()
  await app.captureScreen("follow-up-postpone")

  await page.getByRole("button", { name: t("editor.followUp.pickDate") }).click()
  await app.submitDateTimePicker({ date: "2027-04-01" })
  await expect(page.getByText(t("followUp.dormant.title"))).toBeVisible()
  await app.captureScreen("follow-up-dormant-warning")
})

import { test } from "../support/accountFixtures"
import { expect } from "../support/fixtures"
import { scrollIntoView } from "../support/scrolling"

test("onboarding steps", async ({ openApp, page, t }) => {
  const app = await openApp({ isOnboarded: false })
  const continueButton = page.getByRole("button", { name: t("common.continue") })
  await app.captureScreen("onboarding-pen-name")

  await page.getByRole("textbox").fill("Wren")
  await continueButton.click()
  await page.getByRole("radio", { name: t("profile.archetypes.healer") }).click()
  await app.captureScreen("onboarding-archetype")

  await continueButton.click()
  await page.getByRole("radio", { name: t("profile.paces.several_weekly") }).click()
  await app.captureScreen("onboarding-pace")

  await continueButton.click()
  await expect(page.getByText(t("onboarding.ReminderTime.title"))).toBeVisible()
  await app.captureScreen("onboarding-reminder-time")

  await app.runAction("toggleNotificationsDenied")
  await app.restart()
  await expect(page.getByText(t("reminders.permissionDenied"))).toBeVisible()
  await app.captureScreen("onboarding-permission-denied")
})

test("onboarding with a long pen name", async ({ openApp, page, t }) => {
  const app = await openApp({ isOnboarded: false })
  const continueButton = page.getByRole("button", { name: t("common.continue") })

  await page.getByRole("textbox").fill("Wilhelmina Montgomery-Whitworth")
  await continueButton.click()
  await scrollIntoView(page.getByText(t("validation.tooLong")))
  await app.captureScreen("onboarding-pen-name-invalid")

  await page.getByRole("textbox").fill("Wilhelmina Montgomery-Whitmore")
  await continueButton.click()
  await expect(page.getByText(t("onboarding.Archetype.body"))).toBeVisible()
  await app.captureScreen("onboarding-archetype-long-name")
})

test("onboarding with an existing journal", async ({ openApp, page, server, t }) => {
  const app = await openApp({ isOnboarded: false, apiUrl: server.url })
  await app.captureScreen("onboarding-pen-name-with-account")
  await page.getByRole("button", { name: t("onboarding.existingJournal.link") }).click()
  await expect(page.getByText(t("onboarding.existingJournal.title"))).toBeVisible()
  await app.captureScreen("onboarding-existing-journal")

  await page.getByRole("button", { name: t("onboarding.existingJournal.signIn") }).click()
  await page.getByRole("button", { name: t("account.signIn.google") }).click()
  await expect(page.getByRole("button", { name: t("reading.new") })).toBeVisible()
})

import { EMAIL, test } from "../support/accountFixtures"
import { expect } from "../support/fixtures"
import { scrollIntoView } from "../support/scrolling"

test("sign-in", async ({ openApp, page, t, server, account }) => {
  const app = await openApp({ apiUrl: server.url, journal: "sample" })
  await scrollIntoView(page.getByText(t("account.signIn.offer")))
  await app.captureScreen("home-sign-in-offer")

  await account.getButton(t("account.signIn.action")).click()
  await account.getButton(t("account.signIn.apple")).waitFor()
  await app.captureScreen("sign-in")

  server.switches.isRejecting = true
  await account.submitEmail(EMAIL)
  await expect(page.getByRole("alert")).toBeInViewport()
  await app.captureScreen("sign-in-rate-limited")

  server.switches.isRejecting = false
  await account.submitEmail(EMAIL)
  await account.codeField.fill("000")
  await app.captureScreen("sign-in-code")

  await account.codeField.fill("000000")
  await expect(page.getByText(t("account.errors.wrongCode"))).toBeVisible()
  await app.captureScreen("sign-in-code-wrong")

  server.switches.isDroppingResponses = true
  await account.enterSentCode(server, EMAIL)
  await expect(page.getByText(t("account.errors.offline"))).toBeVisible()
  await app.captureScreen("sign-in-code-offline")

  server.switches.isDroppingResponses = false
  await account.getButton(t("common.retry")).click()
  await expect(page.getByText(t("account.errors.usedCode"))).toBeVisible()
  await app.captureScreen("sign-in-code-used")

  server.expireSignInCodes()
  await app.advanceClock(11 * 60_000)
  await account.enterSentCode(server, EMAIL)
  await expect(page.getByText(t("account.errors.expiredCode"))).toBeVisible()
  await app.captureScreen("sign-in-code-expired")
})

test("account", async ({ openApp, page, t, server, account }) => {
  const app = await openApp({ apiUrl: server.url, journal: "sample" })
  await account.openSettings()
  await account.signIn(server, EMAIL)
  await app.captureScreen("settings-synced")

  await account.getSyncRow("synced").click()
  await account.getButton(t("sync.syncNow")).waitFor()
  await app.captureScreen("account")

  server.switches.isOffline = true
  await account.getButton(t("sync.syncNow")).click()
  await expect(page.getByText(t("sync.states.unreachable.body"))).toBeVisible()
  await app.captureScreen("account-unreachable")

  server.switches.isOffline = false
  server.expireSessions()
  await app.runAction("showHiddenJournalNotice")
  await page.getByText(t("account.ended.expired.body")).waitFor()
  await scrollIntoView(page.getByText(t("account.hiddenJournal.expiredBody")))
  await app.captureScreen("home-session-expired")

  await account.openSettings()
  await account.getButton(t("account.ended.expired.title")).click()
  await account.getButton(t("account.signOut.action")).waitFor()
  await app.captureScreen("account-expired")

  await account.getButton(t("account.signOut.action")).click()
  await account.getButton(t("account.signOut.confirm")).click()
  await account.getButton(t("common.done")).waitFor()
  await app.runAction("showHiddenJournalNotice")
  await scrollIntoView(page.getByText(t("account.hiddenJournal.body")))
  await app.captureScreen("home-hidden-journal")

  await app.runAction("loadEdgeCaseJournal")
  await account.openSettings()
  await account.openSignIn()
  await account.getButton(t("account.signIn.google")).click()
  await account.getButton(t("account.merge.confirm")).waitFor()
  await app.captureScreen("sign-in-merge")

  await account.getButton(t("account.merge.decline")).click()
  await account.getSyncRow("synced").click()
  await scrollIntoView(account.getButton(t("account.merge.open")))
  await app.captureScreen("account-merge-offer")
})

test("a server restore", async ({ openApp, t, server, account }) => {
  const restoreBackup = server.createBackup()
  const app = await openApp({ apiUrl: server.url, journal: "sample" })
  await account.openSettings()
  await account.signIn(server, EMAIL)
  restoreBackup()
  await app.restart()
  await account.getButton(t("account.signIn.action")).click()
  await account.submitEmail(EMAIL)
  await account.enterSentCode(server, EMAIL)
  await account.getButton(t("account.merge.confirm")).waitFor()
  await app.captureScreen("sign-in-merge-previous-account")
})

test("first sync, rejections and deletion", async ({ openApp, page, t, server, account }) => {
  const app = await openApp({ apiUrl: server.url, journal: "sample", actions: ["toggleOffline"] })
  await account.getButton(t("account.signIn.action")).click()
  await account.getButton(t("account.signIn.apple")).click()
  await page.getByText(t("sync.states.offline.body")).waitFor()
  await app.restart()
  await account.openSettings()
  await account.getSyncRow("offline").click()
  await account.getButton(t("sync.syncNow")).waitFor()
  await app.captureScreen("account-offline")

  await account.getButton(t("account.signOut.action")).click()
  await page.getByRole("checkbox").click()
  await app.captureScreen("account-sign-out")
  await account.getButton(t("common.cancel")).click()

  await page.route("**/sync/push", () => {})
  await app.runAction("toggleOffline")
  await app.restart()
  await scrollIntoView(page.getByRole("progressbar"))
  await app.captureScreen("home-first-sync")

  await account.openSettings()
  // On a slow machine the stalled push times out first.
  await account.getSyncRow("syncing").or(account.getSyncRow("unreachable")).click()
  await account.getButton(t("account.signOut.action")).waitFor()
  await app.captureScreen("account-syncing")

  server.switches.isRejecting = true
  await page.unrouteAll()
  await app.restart()
  await account.openSettings()
  await account.getSyncRow("rejected").click()
  await account.getButton(t("common.retry")).waitFor()
  await app.captureScreen("account-rejected")

  await account.getButton(t("account.deleteAccount.action")).click()
  await page.getByRole("checkbox").waitFor()
  await app.captureScreen("account-delete")

  server.switches.isDroppingResponses = true
  await account.getButton(t("account.deleteAccount.confirm")).click()
  await page.getByText(t("account.deleteAccount.unconfirmed")).waitFor()
  await app.captureScreen("account-delete-unconfirmed")

  server.switches.isDroppingResponses = false
  await app.restart()
  await scrollIntoView(account.getButton(t("account.remainingJournal.choose")))
  await app.captureScreen("home-account-deleted")

  await account.getButton(t("account.remainingJournal.choose")).click()
  await account.getButton(t("account.remainingJournal.keep")).waitFor()
  await app.captureScreen("account-deleted-choice")

  await account.getButton(t("account.remainingJournal.keep")).click()
  await account.getButton(t("common.done")).waitFor()
  await app.captureScreen("account-deleted")

  await app.runAction("loadEdgeCaseJournal")
  await account.openSettings()
  await account.openSignIn()
  await account.getButton(t("account.signIn.google")).click()
  await account.getButton(t("account.merge.confirm")).waitFor()
  await app.captureScreen("sign-in-merge-deleted-account")
})

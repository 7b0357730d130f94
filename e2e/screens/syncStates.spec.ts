import { SCHEMA_VERSION } from "@/lib/api/syncRoutes"
import { HOUR_MS } from "@/lib/time/durations"
import { buildPhoto } from "@test/factories"
import { createSignedInDevice } from "@test/sync/SyncDevice"

import { EMAIL, test } from "../support/accountFixtures"
import { EditorDriver } from "../support/EditorDriver"
import { expect } from "../support/fixtures"
import { scrollIntoView } from "../support/scrolling"

test("outdated versions", async ({ openApp, page, t, server, account }) => {
  const app = await openApp({ apiUrl: server.url, journal: "sample" })
  await account.openSettings()
  await account.signIn(server, EMAIL)

  async function restartWithSchemaVersion(version: number): Promise<void> {
    await page.route("**/sync/pull?*", route =>
      route.continue({
        url: route
          .request()
          .url()
          .replace(/schemaVersion=\d+/, `schemaVersion=${version}`),
      }),
    )
    await app.restart()
  }

  await restartWithSchemaVersion(SCHEMA_VERSION - 1)
  await scrollIntoView(page.getByText(t("sync.states.updateRequired.body")))
  await app.captureScreen("home-update-required")

  await restartWithSchemaVersion(SCHEMA_VERSION + 1)
  await account.openSettings()
  await account.getSyncRow("serverOutdated").click()
  await account.getButton(t("sync.syncNow")).waitFor()
  await app.captureScreen("account-server-outdated")
})

test("a photo that another phone has not uploaded", async ({
  openApp,
  page,
  t,
  server,
  account,
}) => {
  const otherPhone = await createSignedInDevice(server.url, EMAIL)
  await otherPhone.insertReading({
    question: "Which way?",
    photos: [buildPhoto(), buildPhoto(), buildPhoto()],
  })
  await otherPhone.runCycle()
  const app = await openApp({ apiUrl: server.url, isPremium: true })
  await account.openSettings()
  await account.openSignIn()
  await account.submitEmail(EMAIL)
  await account.enterSentCode(server, EMAIL)
  await account.getSyncRow("awaitingPhotos").click()
  await account.getButton(t("sync.syncNow")).waitFor()
  await app.captureScreen("account-awaiting-photos")

  await app.restart()
  await page.getByRole("button", { name: "Which way?" }).click()
  await scrollIntoView(page.getByText(t("sync.absentPhoto")).first())
  await app.captureScreen("reading-absent-photo")
})

test("a new phone", async ({ openApp, page, t, server, account }) => {
  const app = await openApp({ apiUrl: server.url })
  await account.getButton(t("account.signIn.hasAccount")).waitFor()
  await app.captureScreen("home-new-phone")

  await page.route("**/sync/pull?*", () => {})
  await account.getButton(t("account.signIn.hasAccount")).click()
  await account.getButton(t("account.signIn.google")).click()
  await page.getByText(t("sync.awaitingReadings")).waitFor()
  await app.captureScreen("home-first-download")
})

test("an edit that loses to a deletion, and failed writes", async ({
  openApp,
  page,
  t,
  server,
  account,
}) => {
  const otherPhone = await createSignedInDevice(server.url, EMAIL)
  const reading = await otherPhone.insertReading({ question: "Which way?" })
  await otherPhone.runCycle()
  const app = await openApp({ apiUrl: server.url })
  await account.openSettings()
  await account.signIn(server, EMAIL)
  await app.goBack()
  await app.runAction("toggleOffline")
  await account.getButton(/Which way/).click()
  await account.getButton(t("common.edit")).click()
  await new EditorDriver(page, t).fillQuestion("Which way, and when?")
  await account.getButton(t("common.save")).click()
  await account.getButton(t("common.edit")).waitFor()
  otherPhone.clock.advanceTime(HOUR_MS)
  await otherPhone.deleteReading(await otherPhone.getReading(reading.id))
  await otherPhone.runCycle()
  await app.runAction("toggleOffline")
  await expect(page.getByText(t("conflicts.keptCopy.body"))).toBeVisible()
  await app.captureScreen("conflict-deleted-source")

  await account.getButton(t("conflicts.keptCopy.action")).click()
  await expect(page.getByText(t("conflicts.orphanBody"))).toBeVisible()
  await app.captureScreen("conflict-kept-copy")

  await app.goBack()
  await account.openSettings()
  await account.getSyncRow("synced").click()
  await app.runAction("toggleStorageFull")
  await account.getButton(t("sync.syncNow")).click()
  await expect(page.getByText(t("sync.states.storageFull.body"))).toBeVisible()
  await app.captureScreen("account-storage-full")

  await app.runAction("toggleDatabaseWriteFailure")
  await account.getButton(t("sync.syncNow")).click()
  await expect(page.getByText(t("sync.states.unexpectedError.body"))).toBeVisible()
  await app.captureScreen("account-unexpected-error")
})

import type { Page } from "@playwright/test"
import { strToU8, zipSync } from "fflate"

import type { AppDriver } from "../support/AppDriver"
import { DataTransferDriver } from "../support/DataTransferDriver"
import { expect, test } from "../support/fixtures"
import { scrollIntoView } from "../support/scrolling"

async function captureState(app: AppDriver, name: string, text: string): Promise<void> {
  await expect(app.page.getByText(text)).toBeVisible()
  await app.captureScreen(`export-${name}`)
}

/** The preview reads a font or a photo from a Response, and a picked file from a Blob. */
function suspendFileReads(page: Page, source: "Response" | "Blob"): Promise<void> {
  return page.evaluate(className => {
    window[className].prototype.arrayBuffer = () => new Promise(() => {})
  }, source)
}

function deletePhotoFiles(page: Page): Promise<void> {
  return page.evaluate(async () => {
    const cache = await caches.open("photos")
    for (const request of await cache.keys()) await cache.delete(request)
  })
}

test("a PDF and a spreadsheet", async ({ openApp, page, t }) => {
  const app = await openApp({ journal: "sample" })
  const driver = new DataTransferDriver(app, t)
  await driver.openScreen()
  await captureState(app, "menu", t("exporting.pdf.body"))

  await driver.getButton(t("exporting.pdf.create")).click()
  await captureState(app, "pdf-periods", t("exporting.pdf.periodTitle"))

  await driver.getButton(t("exporting.pdf.wholeJournal")).click()
  await captureState(app, "pdf-ready", t("exporting.pdf.readyTitle"))

  await driver.getButton(t("common.close")).click()
  await scrollIntoView(driver.getButton(t("importing.export.label")))
  await app.captureScreen("spreadsheet-actions")

  await driver.getButton(t("importing.export.label")).click()
  await expect(page.getByText(t("importing.export.readyTitle"))).toBeVisible()
  await app.captureScreen("spreadsheet-export")

  await driver.getButton(t("common.close")).click()
  await suspendFileReads(page, "Response")
  await driver.getButton(t("exporting.pdf.create")).click()
  await driver.getButton(t("exporting.pdf.wholeJournal")).click()
  await captureState(app, "pdf-progress", t("exporting.pdf.progress"))
})

test("PDF of a large journal", async ({ openApp, t }) => {
  const app = await openApp({ journal: "medium" })
  const driver = new DataTransferDriver(app, t)
  await driver.openScreen()

  await driver.getButton(t("exporting.pdf.create")).click()
  await driver.getButton(t("exporting.pdf.wholeJournal")).click()
  await app.page.getByText(t("exporting.pdf.readyTitle")).waitFor({ timeout: 60_000 })
  await app.captureScreen("export-pdf-large-journal")

  await driver.getButton(t("exporting.share")).click()
  await captureState(app, "pdf-parts", t("exporting.part", { partNumber: 2 }))
})

test("sharing a reading", async ({ openApp, page, t }) => {
  const app = await openApp({ journal: "sample" })
  const driver = new DataTransferDriver(app, t)
  await app.openTab("Journal")
  await driver.getButton("tell Mum about the course").click()
  await driver.getButton(t("exporting.share")).click()
  await page.getByRole("checkbox", { name: t("exporting.reading.cardNotes") }).click()
  await captureState(app, "share-reading", t("exporting.reading.body"))

  await page.mouse.click(10, 10)
  await expect(page.getByText(t("exporting.reading.body"))).toBeHidden()
})

test("backup and restore", async ({ openApp, openSecondPhone, page, t }) => {
  const app = await openApp({ journal: "sample" })
  const source = new DataTransferDriver(app, t)
  await source.saveReadingWithPhoto("Should I move?")
  await source.getButton(t("common.back")).click()
  await source.openScreen()
  await source.getButton(t("exporting.backup.label")).click()
  await captureState(app, "backup-ready", t("exporting.backup.readyTitle"))

  await source.getButton(t("exporting.share")).click()
  await captureState(app, "backup-shared", t("exporting.shareUnconfirmed"))

  await source.getButton(t("exporting.save")).click()
  await captureState(app, "backup-saved", t("exporting.saved"))

  await source.getButton(t("common.close")).click()
  await deletePhotoFiles(page)
  await source.getButton(t("exporting.backup.label")).click()
  await captureState(app, "backup-missing-photo", t("exporting.backup.readyTitle"))

  const archive = await source.downloadResult()
  await source.pickBackup(archive)
  await captureState(app, "restore-review", t("exporting.restore.reviewBody"))

  await source.getButton(t("exporting.restore.confirm")).click()
  await captureState(app, "restore-unchanged", t("exporting.restore.unchangedTitle"))

  const secondPhone = await openSecondPhone()
  const target = new DataTransferDriver(secondPhone, t)
  await target.openScreen()
  await target.pickBackup(archive)
  await secondPhone.page.getByText(t("exporting.restore.reviewBody")).waitFor()
  await secondPhone.runAction("toggleDatabaseWriteFailure")
  await target.getButton(t("exporting.restore.confirm")).click()
  await captureState(secondPhone, "restore-failure", t("exporting.restore.failure"))

  await secondPhone.runAction("toggleDatabaseWriteFailure")
  await target.getButton(t("common.retry")).click()
  await captureState(secondPhone, "restore-result", t("exporting.restore.resultTitle"))
})

test("an empty journal and a rejected file", async ({ openApp, page, t }) => {
  const app = await openApp()
  const driver = new DataTransferDriver(app, t)
  await driver.openScreen()
  await captureState(app, "menu-empty", t("exporting.emptyJournal.body"))

  await driver.pickBackup(Buffer.alloc(100))
  await captureState(app, "restore-rejection", t("exporting.rejections.not_a_backup.title"))

  await driver.getButton(t("common.close")).click()
  const journal = strToU8('{"format": "duskleaf-backup", "version": 1, "createdAt": "yesterday"}')
  await driver.pickBackup(Buffer.from(zipSync({ "journal.json": journal })))
  await captureState(app, "restore-rejected-field", "createdAt")

  await driver.getButton(t("common.close")).click()
  await suspendFileReads(page, "Blob")
  await driver.pickBackup(Buffer.alloc(100))
  await captureState(app, "restore-validation", t("exporting.restore.validation"))
})

test("a backup and a restore in progress", async ({ openApp, page, t }) => {
  const app = await openApp()
  const driver = new DataTransferDriver(app, t)
  await driver.saveReadingWithPhoto("Should I move?")
  await driver.getButton(t("common.back")).click()
  await driver.openScreen()
  await driver.getButton(t("exporting.backup.label")).click()
  const archive = await driver.downloadResult()

  await suspendFileReads(page, "Response")
  await driver.getButton(t("exporting.backup.label")).click()
  await captureState(app, "backup-progress", t("exporting.backup.progress"))

  await driver.getButton(t("common.cancel")).click()
  await deletePhotoFiles(page)
  await driver.pickBackup(archive)
  await page.getByText(t("exporting.restore.reviewBody")).waitFor()
  await suspendFileReads(page, "Blob")
  await driver.getButton(t("exporting.restore.confirm")).click()
  await captureState(app, "restore-progress", t("exporting.restore.progress"))
})

test("a failed PDF and a failed backup", async ({ openApp, page, t }) => {
  const app = await openApp({ journal: "edgeCases" })
  const driver = new DataTransferDriver(app, t)
  await driver.openScreen()
  await page.evaluate(() => {
    Response.prototype.arrayBuffer = URL.createObjectURL = () => {
      throw new Error("Simulated file system failure")
    }
  })

  await driver.getButton(t("exporting.pdf.create")).click()
  await captureState(app, "pdf-failure", t("exporting.pdf.failure"))

  await driver.getButton(t("common.close")).click()
  await driver.getButton(t("exporting.backup.label")).click()
  await captureState(app, "backup-failure", t("exporting.backup.failure"))
})

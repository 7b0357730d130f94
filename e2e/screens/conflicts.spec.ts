import { randomUUID } from "node:crypto"

import { strToU8, zipSync } from "fflate"

import type { ReadingContent } from "@/lib/records/schemas/reading"
import { createNextVersion } from "@/lib/records/version"
import { buildCard, buildDeckCardContent, buildReadingContent, NOW } from "@test/factories"

import { DataTransferDriver } from "../support/DataTransferDriver"
import { expect, test } from "../support/fixtures"
import { scrollToTop } from "../support/scrolling"

const PROFILE = {
  id: randomUUID(),
  penName: "Wren",
  archetype: "healer",
  pace: "daily",
  reminderTime: "08:00",
  locale: "en",
}
const NOTES =
  "I drew it after the call with Noor, with the window open and the kettle on. It felt like"

function buildRecord<Content>(recordType: string, content: Content) {
  return { ...createNextVersion(null, NOW), id: randomUUID(), recordType, content }
}

const READING = buildRecord("reading", buildReadingContent({ question: "Is it time to move?" }))
const OTHER_READING = buildRecord(
  "reading",
  buildReadingContent({ question: "Who should I invite?" }),
)

function editRecord(record: typeof READING, changes: Partial<ReadingContent>): object {
  return {
    ...record,
    ...createNextVersion(record, NOW),
    content: { ...record.content, ...changes },
  }
}

function buildArchive(records: object[]): Buffer {
  const journal = {
    format: "duskleaf-backup",
    version: 2,
    createdAt: NOW,
    profile: PROFILE,
    records,
  }
  return Buffer.from(zipSync({ "journal.json": strToU8(JSON.stringify(journal)) }))
}

test("two versions of a reading", async ({ openApp, page, t }) => {
  const app = await openApp()
  const driver = new DataTransferDriver(app, t)
  await driver.openScreen()
  await driver.pickBackup(
    buildArchive([
      OTHER_READING,
      editRecord(READING, { notes: `${NOTES} a warning to me.`, tags: ["home"] }),
    ]),
  )
  await driver.getButton(t("exporting.restore.confirm")).click()
  await driver.getButton(t("common.done")).click()
  await driver.pickBackup(
    buildArchive([
      buildRecord("deckCard", buildDeckCardContent()),
      editRecord(OTHER_READING, { notes: "Everyone" }),
      editRecord(READING, {
        notes: `${NOTES} permission to me.`,
        cards: [buildCard({ note: "Room to breathe" })],
        outcome: "We signed the lease on Friday.",
      }),
    ]),
  )
  await expect(page.getByText(t("exporting.restore.changes.different.description"))).toBeAttached()
  await app.captureScreen("restore-review-changes")

  await driver.getButton(t("exporting.restore.confirm")).click()
  await driver.getButton(t("common.done")).waitFor()
  await app.captureScreen("restore-result-changes")

  await driver.getButton(t("common.done")).click()
  await app.restart()
  const sourceRow = page
    .getByRole("button", { name: "Is it time to move?" })
    .filter({ hasNotText: t("conflicts.title") })
  await scrollToTop(sourceRow)
  await sourceRow.click()
  await driver.getButton(t("conflicts.choose")).waitFor()
  await app.captureScreen("conflict-notice")

  await driver.getButton(t("conflicts.compare")).click()
  await expect(page.getByText(t("conflicts.comparison.thisVersion")).first()).toBeInViewport()
  await app.captureScreen("conflict-comparison")

  await driver.getButton(t("conflicts.openOther")).click()
  await expect(page.getByText(t("conflicts.title")).last()).toBeVisible()
  await driver.getButton(t("common.delete")).click()
  await driver.getButton(t("deletion.confirmation.actions.copy")).waitFor()
  await app.captureScreen("conflict-delete-copy")
})

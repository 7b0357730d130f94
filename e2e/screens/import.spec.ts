import { writeFile } from "node:fs/promises"

import type { TFunction } from "i18next"

import type { AppDriver } from "../support/AppDriver"
import { expect, test } from "../support/fixtures"
import { scrollIntoView } from "../support/scrolling"

const CSV_TEXT = `My tarot log

Date,Question,Deck,Cards,Mood,Notes
14/01/2024,What is this winter for?,Lantern Tarot,"hermit, 4oS, star",quiet,Slept ten hours
03/02/2024,,Tide Oracle,The River,hopeful,Let it take its time
21/06/2025,Should I say yes to the allotment?,Lantern Tarot,"3oC, tower rx, HP",,
sometime in May,Who do I need to call?,Lantern Tarot,QoC,,
02/11/2026,,,,tired,
29/12/2026,What do I carry into January?,Lantern Tarot,"8oC, sun",glad,
12/03/2031,,Lantern Tarot,AoW,,
`
const AMBIGUOUS_LOG = "Date,Card\n03/04/22,The Sun\n05/06/23,The Moon\n"
const LOGS_WITHOUT_READINGS = [
  ["no_date_column", "Question,Card\nStay or go?,The Hermit\n"],
  ["no_card_column", "When,Animal\n2024-01-14,Otter\n"],
  ["only_skipped_rows", "Date,Card\nlast spring,The Sun\n14 May 2031,The Moon\n"],
] as const
const REJECTED_FILES = [
  ["invalid_encoding", Buffer.from("Datum;Karte\n14.04.2023;Mäßigkeit", "latin1")],
  ["file_too_large", Buffer.alloc(26 * 1024 * 1024, " ")],
  ["too_many_rows", "2024-01-14,Sun\n".repeat(50_001)],
  ["too_many_columns", "Sun,".repeat(401)],
  ["invalid_quotes", 'Date,Card\n2024-01-14,"Sun\n2024-01-15,Moon'],
  ["no_rows", "Date,Card\n"],
] as const

async function openImport({ page }: AppDriver, t: TFunction): Promise<void> {
  await page.getByRole("button", { name: t("home.settings") }).click()
  await page.getByRole("button", { name: t("settings.dataTransfer") }).click()
  await page.getByRole("button", { name: t("importing.entry.label") }).click()
}

async function chooseFile(app: AppDriver, label: string, content: string | Buffer): Promise<void> {
  const filePath = test.info().outputPath("tarot-log.csv")
  await writeFile(filePath, content)
  await app.chooseFiles(app.page.getByRole("button", { name: label }), filePath)
}

async function openFile(app: AppDriver, t: TFunction, content: string | Buffer): Promise<void> {
  await openImport(app, t)
  await chooseFile(app, t("importing.pickFile"), content)
}

/** Drops the messages to the database's worker while a progress bar shows `percent`. */
async function blockDatabaseAtProgress({ page }: AppDriver, percent: number): Promise<void> {
  await page.evaluate(selector => {
    const { postMessage } = Worker.prototype
    Worker.prototype.postMessage = function (...parameters: unknown[]) {
      if (!document.querySelector(selector)) Reflect.apply(postMessage, this, parameters)
    }
  }, `[aria-valuenow='${percent}']`)
}

test("the import's introduction, rejected files and files without readings", async ({
  openApp,
  page,
  t,
}) => {
  const app = await openApp()
  await openImport(app, t)

  await expect(page.getByText(t("importing.introduction.title"))).toBeVisible()
  await app.captureScreen("import-introduction")

  for (const [index, [code, content]] of REJECTED_FILES.entries()) {
    await chooseFile(
      app,
      t(index === 0 ? "importing.pickFile" : "importing.pickAnotherFile"),
      content,
    )
    await expect(page.getByText(t(`importing.rejections.${code}.title`))).toBeVisible()
    await app.captureScreen(`import-rejection-${code.replaceAll("_", "-")}`)
  }

  for (const [reason, content] of LOGS_WITHOUT_READINGS) {
    await chooseFile(app, t("importing.pickAnotherFile"), content)
    await expect(page.getByText(t(`importing.emptyReasons.${reason}.title`))).toBeVisible()
    await app.captureScreen(`import-${reason.replaceAll("_", "-")}`)
  }
})

test("the review of a spreadsheet, and its questions", async ({ openApp, page, t }) => {
  const app = await openApp({ journal: "sample", isPremium: true })
  await openFile(app, t, CSV_TEXT)
  await expect(
    page.getByRole("heading", { name: t("importing.readingCount", { count: 4 }) }),
  ).toBeVisible()
  await app.captureScreen("import-review-readings")

  await page.getByRole("tab", { name: t("importing.tabs.skippedRows") }).click()
  await expect(page.getByText(t("importing.skipReasons.invalid_date"))).toBeVisible()
  await app.captureScreen("import-review-skipped-rows")

  await page.getByRole("tab", { name: t("importing.tabs.columns") }).click()
  await app.captureScreen("import-review-columns")

  await page.getByRole("button", { name: /^Mood/ }).click()
  await expect(page.getByRole("radio", { name: t("importing.fields.date") })).toBeInViewport()
  await app.captureScreen("import-review-column-sheet")

  await page.getByRole("button", { name: t("common.close") }).click()
  await chooseFile(app, t("importing.pickAnotherFile"), AMBIGUOUS_LOG)
  await expect(page.getByText(t("importing.dateOrder.body"))).toBeVisible()
  await app.captureScreen("import-date-order")

  await page.getByRole("button", { name: t("importing.dateOrder.monthFirst") }).click()
  await page.getByRole("tab", { name: t("importing.tabs.columns") }).click()
  await scrollIntoView(page.getByText(t("importing.defaultDeck.footer")))
  await app.captureScreen("import-review-settings")

  await chooseFile(
    app,
    t("importing.pickAnotherFile"),
    "Date,Question,Card\n21-Nov,Stay or go?,Hermit\n,,Six of Swords\n",
  )
  await expect(page.getByText(t("importing.firstYear.body"))).toBeVisible()
  await app.captureScreen("import-first-year")

  await page.getByRole("button", { name: "2025" }).click()
  await expect(page.getByText(t("importing.rowLayout.rowPerCard.description"))).toBeVisible()
  await app.captureScreen("import-row-layout")
})

test("an import on the free tier that fails, succeeds and is repeated", async ({
  openApp,
  page,
  t,
}) => {
  const app = await openApp()
  const importButton = page.getByRole("button", { name: t("importing.submit", { count: 4 }) })
  await openFile(app, t, CSV_TEXT)
  await expect(page.getByText(t("importing.dormant.preview", { count: 3 }))).toBeVisible()
  await app.captureScreen("import-review-free")

  await app.runAction("toggleDatabaseWriteFailure")
  await importButton.click()
  await expect(page.getByText(t("importing.failure"))).toBeVisible()
  await app.captureScreen("import-failure")

  await app.runAction("toggleDatabaseWriteFailure")
  await importButton.click()
  await expect(page.getByText(t("importing.result.title", { count: 4 }))).toBeVisible()
  await app.captureScreen("import-result")

  await app.restart()
  await openFile(app, t, CSV_TEXT)
  await expect(page.getByText(t("importing.emptyReasons.only_duplicates.title"))).toBeVisible()
  await app.captureScreen("import-only-duplicates")
})

test("a spreadsheet that was edited since its import", async ({ openApp, page, t }) => {
  const app = await openApp({ isPremium: true })
  const header = "Date,Question,Past card,Future card,Notes,What happened\n"
  await openFile(
    app,
    t,
    `${header}2024-01-14,Stay or go?,6oS,hermit,Tired,\n2024-01-15,,sun,star,Glad,\n2024-01-16,,fool,AoW,,`,
  )
  await page.getByRole("button", { name: t("importing.submit", { count: 3 }) }).click()
  await expect(page.getByText(t("importing.result.title", { count: 3 }))).toBeVisible()
  await app.restart()
  await openFile(
    app,
    t,
    `${header}2024-01-14,Stay or go?,6oS,hermit,Rested at last,I went\n2024-01-15,,sun rx,star,Glad,\n2024-01-16,,fool,AoW,,A new job\n2024-01-17,,moon,world,,`,
  )
  await expect(page.getByText(t("importing.updates.conflictBody"))).toBeVisible()
  await app.captureScreen("import-review-updates")

  await page.getByRole("checkbox", { name: t("importing.updates.replaceAll") }).click()
  await page
    .getByRole("button", {
      name: t("importing.updates.submitWithNew", { newCount: 1, updateCount: 3 }),
    })
    .click()
  await expect(page.getByText(t("importing.updates.result", { count: 3 }))).toBeVisible()
  await app.captureScreen("import-result-updates")
})

test("a spreadsheet being parsed", async ({ openApp, page, t }) => {
  const app = await openApp()
  await blockDatabaseAtProgress(app, 0)
  await openFile(app, t, CSV_TEXT)

  await expect(page.getByText(t("importing.loading"))).toBeVisible()
  await app.captureScreen("import-loading")
})

test("an import in progress", async ({ openApp, page, t }) => {
  const app = await openApp()
  await openFile(app, t, `Date,Cards\n${"2024-01-14,sun + 6oC + world\n".repeat(1500)}`)
  await blockDatabaseAtProgress(app, 33)
  await page.getByRole("button", { name: t("importing.submit", { count: 1500 }) }).click()

  await expect(page.getByRole("progressbar")).toHaveAttribute("aria-valuenow", "33")
  await app.captureScreen("import-progress")
})

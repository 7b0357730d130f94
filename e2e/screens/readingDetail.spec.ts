import type { Page } from "@playwright/test"
import type { TFunction } from "i18next"

import { buildPhotoFile } from "../support/buildPhotoFile"
import { EditorDriver } from "../support/EditorDriver"
import { expect, test } from "../support/fixtures"
import { scrollToTop } from "../support/scrolling"

const QUESTIONS_BY_JOURNAL = {
  sample: {
    single: "What can I bring to the clinic",
    row: "tell Mum about the course",
    "celtic-cross": "ready to be a student again",
    grid: "Idris mentioned Lisbon",
  },
  edgeCases: {
    "partial-celtic-cross": "before the phone rang",
    "whole-deck": "the year hold",
    "longest-texts": "Whatever the lighthouse",
  },
}

async function openReading(page: Page, t: TFunction, question: string): Promise<void> {
  await page.getByRole("tab", { name: t("tabs.Journal") }).click()
  await page.getByRole("searchbox").fill(question)
  // FlashList reuses its rows, so a click before the results arrive can land on another reading.
  const highlightedWord = page.getByText(question.split(" ")[0]!, { exact: true })
  await page
    .getByRole("button", { name: question })
    .filter({ has: highlightedWord })
    .first()
    .click()
  await expect(page.getByRole("heading", { name: question })).toBeVisible()
}

for (const journal of ["sample", "edgeCases"] as const) {
  test(`the layouts of the journal ${journal}`, async ({ openApp, page, t }) => {
    const app = await openApp({ journal })
    for (const [name, question] of Object.entries(QUESTIONS_BY_JOURNAL[journal])) {
      await openReading(page, t, question)
      await app.captureScreen(`reading-${name}`)

      await scrollToTop(page.getByRole("heading", { name: t("reading.cards"), exact: true }))
      await app.captureScreen(`reading-${name}-cards`)
      await app.goBack()
    }
  })
}

test("a reading without cards, its deletion and its dormancy", async ({ openApp, page, t }) => {
  const app = await openApp({ journal: "edgeCases" })
  await openReading(page, t, "dream mean")
  await app.captureScreen("reading-without-cards")

  await page.getByRole("button", { name: t("common.delete") }).click()
  await app.captureScreen("reading-delete")

  await app.runAction("toggleDatabaseWriteFailure")
  await page.getByRole("button", { name: t("deletion.confirmation.actions.reading") }).click()
  await expect(page.getByText(t("common.actionFailed"))).toBeVisible()
  await app.captureScreen("reading-delete-failed")

  await page.getByRole("button", { name: t("common.cancel") }).click()
  await app.runAction("advanceOneMonth")
  await expect(page.getByText(t("reading.dormant.title"))).toBeVisible()
  await app.captureScreen("reading-dormant")
})

test("a dormant reading with photos, just after Save", async ({ openApp, page, t }) => {
  const app = await openApp()
  const editor = new EditorDriver(page, t)
  await editor.openNewReading()
  await editor.enterCards("The Hermit")
  await page.getByRole("button", { name: t("editor.time") }).click()
  await app.submitDateTimePicker({ date: "2026-10-31" })
  await app.chooseFiles(
    editor.getButton(t("photos.sources.gallery")),
    [20, 200].map(buildPhotoFile),
  )
  await expect(page.locator("img")).toHaveCount(2)

  await editor.getButton(t("common.save")).click()
  await expect(page.getByText(t("reading.dormant.savedTitle"))).toBeVisible()
  await app.captureScreen("reading-dormant-after-save")

  await scrollToTop(page.getByRole("heading", { name: t("reading.photos") }))
  await app.captureScreen("reading-photos")
})

test("a reading that was deleted from its card's history", async ({ openApp, page, t }) => {
  const app = await openApp({ journal: "sample" })
  await page.getByRole("button", { name: "bring to the clinic" }).click()
  await scrollToTop(page.getByRole("heading", { name: t("reading.cards"), exact: true }))
  await page.getByRole("button", { name: /^Page of Cups/ }).click()
  await scrollToTop(page.getByRole("heading", { name: t("decks.card.readings") }))
  await page.getByRole("button", { name: "bring to the clinic" }).click()
  await page.getByRole("button", { name: t("common.delete") }).click()
  await page.getByRole("button", { name: t("deletion.confirmation.actions.reading") }).click()
  await expect(page.getByText(t("decks.card.noReadings"))).toBeVisible()
  await app.captureScreen("card-history-empty")

  await app.goBack()
  await expect(page.getByText(t("reading.notFound.title"))).toBeVisible()
  await app.captureScreen("reading-not-found")
})

import { range } from "es-toolkit/math/range"

import type { PresetName } from "@/lib/spreads/presets"

import { EditorDriver } from "../support/EditorDriver"
import { expect, test } from "../support/fixtures"
import { scrollToTop } from "../support/scrolling"

const CARD_COUNTS: [PresetName, number][] = [
  ["relationship", 5],
  ["horseshoe", 7],
  ["yearAhead", 13],
  ["grandTableau", 36],
]

/** `cardCount` distinct minor cards, in shorthand. */
function buildCardLine(cardCount: number): string {
  return range(cardCount)
    .map(index => `${(index % 9) + 2}o${"CWPS"[index % 4]}`)
    .join(", ")
}

for (const [preset, cardCount] of CARD_COUNTS) {
  test(`the preset ${preset}`, async ({ openApp, page, t }) => {
    const app = await openApp()
    const editor = new EditorDriver(page, t)
    await editor.openNewReading()
    await editor.selectPreset(preset)
    await editor.enterCards(buildCardLine(cardCount))
    await app.captureScreen(`spread-${preset}-editor`)

    await editor.fillCardNote("Grow what is already planted.")
    await editor.getButton(t("common.save")).click()
    await expect(
      page.getByRole("heading", { name: t(`spreads.presets.${preset}.name`) }),
    ).toBeVisible()
    await app.captureScreen(`spread-${preset}-detail`)
  })
}

test("a zoomed spread", async ({ openApp, page, t }) => {
  const app = await openApp()
  const editor = new EditorDriver(page, t)
  await editor.openNewReading()
  await editor.selectPreset("grandTableauWithFooter")
  await app.captureScreen("spread-empty-tableau")

  await editor.enterCards(buildCardLine(36))
  await editor.getButton(t("spreads.zoomIn")).click()
  await app.captureScreen("spread-zoomed")
})

test("the new moon, with notes and an extra card", async ({ openApp, page, t }) => {
  const app = await openApp({ journal: "sample", time: "2027-01-07T19:10:00Z" })
  const editor = new EditorDriver(page, t)
  await editor.getButton(new RegExp(t("spreads.moonOffer.new.title"))).waitFor()
  await app.captureScreen("spread-moon-offer")

  await editor.getButton(new RegExp(t("spreads.moonOffer.new.title"))).click()
  await editor.fillQuestion("What shall I begin?")
  await editor.enterCards("8oC, XVII")
  await editor.getButton(t("common.close")).click()
  await editor.getButton(t("editor.card.next")).click()
  await editor.fillCardNote("One quiet hour each morning.")
  await app.captureScreen("spread-new-moon")

  await editor.getButton(t("editor.extraCards.add")).click()
  const jumperRow = editor.getButton(new RegExp(`^${t("editor.extraCards.jumper.label")}`))
  await expect(jumperRow).toBeInViewport()
  await app.captureScreen("spread-extra-card-kinds")

  await jumperRow.click()
  await editor.searchBox.fill("XIX")
  await editor.searchBox.press("Enter")
  await app.captureScreen("spread-extra-card")

  await editor.getButton(t("editor.card.options")).click()
  await app.captureScreen("spread-card-options")
})

test("a yes or no answer", async ({ openApp, page, t }) => {
  const app = await openApp()
  const editor = new EditorDriver(page, t)
  await editor.openNewReading()
  await editor.selectType("yes_no")
  await editor.getButton(t("editor.questionStarters.closed", { returnObjects: true })[0]!).click()
  await editor.enterCards("XIX")
  await page.getByRole("radio", { name: t("spreads.answers.yes"), exact: true }).click()
  await app.captureScreen("spread-answer-editor")

  await editor.getButton(t("common.save")).click()
  await expect(editor.getButton(t("common.edit"))).toBeVisible()
  await app.captureScreen("spread-answer-detail")
})

test("choosing a spread", async ({ openApp, page, t }) => {
  const app = await openApp({ journal: "sample" })
  const editor = new EditorDriver(page, t)
  await editor.openNewReading()
  await editor.openSpreadChooser()
  await expect(page.getByRole("radio", { name: "Crossroads" })).toBeVisible()
  await app.captureScreen("spread-chooser")

  await scrollToTop(page.getByRole("radio", { name: t("spreads.presets.newMoon.name") }))
  await app.captureScreen("spread-chooser-presets")

  await editor.getButton(t("spreads.edit", { name: "Crossroads" })).click()
  await page.getByRole("radio", { name: "If I go" }).click()
  await app.captureScreen("spread-designer")
})

test("designing a first spread", async ({ openApp, page, t }) => {
  const app = await openApp()
  const editor = new EditorDriver(page, t)
  await editor.openNewReading()
  await editor.openSpreadChooser()
  await expect(page.getByText(t("spreads.noneSaved"))).toBeVisible()
  await app.captureScreen("spread-chooser-empty")

  await editor.getButton(t("spreads.design")).click()
  const labelList = page.getByRole("textbox", { name: t("spreads.designer.positions") })
  await labelList.waitFor()
  await app.captureScreen("spread-designer-empty")

  await labelList.fill("Earth\nWater\nFire\nAir\nSpirit")
  await page.getByRole("radio", { name: t("spreads.designer.shapes.circle"), exact: true }).click()
  await editor.getButton(t("common.save")).click()
  await expect(page.getByText(t("validation.required"))).toBeVisible()
  await app.captureScreen("spread-designer-invalid")
})

test("a saved spread with a long name", async ({ openApp, page, t }) => {
  const name = "Entscheidungsfindung zwischen Bleiben, Gehen und Neuanfangen"
  const app = await openApp()
  const editor = new EditorDriver(page, t)
  await editor.openNewReading()
  await editor.openSpreadChooser()
  await editor.getButton(t("spreads.design")).click()
  await page.getByRole("textbox", { name: t("spreads.name") }).fill(name)
  await page.getByRole("textbox", { name: t("spreads.designer.positions") }).fill("A\nB\nC")
  await editor.getButton(t("common.save")).click()
  await expect(editor.getButton(`${t("spreads.title")}, ${name}`)).toBeVisible()
  await editor.enterCards(buildCardLine(3))
  await app.captureScreen("spread-long-name-editor")

  await editor.openSpreadChooser()
  const title = page.getByRole("radio", { name }).getByText(name)
  await expect(title).toBeVisible()
  await app.captureScreen("spread-chooser-long-name")
  expect(await title.evaluate(text => text.scrollHeight - text.clientHeight)).toBeLessThan(2)
})

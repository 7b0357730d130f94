import type { JSHandle, Page } from "@playwright/test"

import { EditorDriver } from "../support/EditorDriver"
import { expect, test } from "../support/fixtures"

/** Counts the input events that reach the page from now on. */
function countInputEvents(
  page: Page,
): Promise<JSHandle<{ tapCount: number; keystrokeCount: number }>> {
  return page.evaluateHandle(() => {
    const counts = { tapCount: 0, keystrokeCount: 0 }
    window.addEventListener("pointerdown", () => counts.tapCount++, true)
    window.addEventListener("keydown", () => counts.keystrokeCount++, true)
    return counts
  })
}

test("a daily card takes 4 taps and 3 keystrokes", async ({ openApp, page, t }) => {
  await openApp({ journal: "sample" })
  const editor = new EditorDriver(page, t)
  const counts = await countInputEvents(page)

  await editor.openNewReading()
  await editor.getEmptySlot().click()
  await expect(editor.searchBox).toBeFocused()
  await page.keyboard.type("her")
  await editor.getButton(/^The Hermit/).click()
  await editor.getButton("Save").click()

  await expect(page.getByRole("heading", { name: "The Hermit" })).toBeVisible()
  await expect(page.getByText("Saltmarsh Tarot").last()).toBeVisible()
  expect(await counts.jsonValue()).toEqual({ tapCount: 4, keystrokeCount: 3 })
})

test("a labelled Celtic cross takes 4 taps and 54 keystrokes", async ({ openApp, page, t }) => {
  await openApp({ journal: "sample" })
  const editor = new EditorDriver(page, t)
  const counts = await countInputEvents(page)

  await editor.openNewReading()
  await editor.getEmptySlot().click()
  await expect(editor.searchBox).toBeFocused()
  await page.keyboard.type("3oc, tower rx, hp, 10p, knw, sun, aos, 7c, qop, 2os rx")
  await editor.getButton("Add 10 cards").click()
  await editor.getButton("Save").click()

  await expect(page.getByRole("heading", { name: "Celtic cross" })).toBeVisible()
  await expect(page.getByText("Where it leads").last()).toBeVisible()
  for (const name of [
    "The High Priestess",
    "Ten of Pentacles",
    "Knight of Wands",
    "The Sun",
    "Ace of Swords",
    "Seven of Cups",
    "Queen of Pentacles",
    "Two of Swords",
  ]) {
    await expect(page.getByText(name).last()).toBeVisible()
  }
  expect(await counts.jsonValue()).toEqual({ tapCount: 4, keystrokeCount: 54 })
})

test("a Celtic cross that is chosen first takes 5 taps", async ({ openApp, page, t }) => {
  await openApp({ journal: "sample" })
  const editor = new EditorDriver(page, t)
  const counts = await countInputEvents(page)

  await editor.openNewReading()
  await editor.selectType("celtic_cross")
  await expect(editor.searchBox).toBeFocused()
  await page.keyboard.type("3oc, tower rx, hp, 10p, knw, sun, aos, 7c, qop, 2os rx")
  await editor.getButton("Add 10 cards").click()
  await editor.getButton("Save").click()

  await expect(page.getByText("10 · Where it leads")).toBeVisible()
  expect((await counts.jsonValue()).tapCount).toBe(5)
})

test("a labelled year ahead takes 6 taps", async ({ openApp, page, t }) => {
  await openApp({ journal: "sample" })
  const editor = new EditorDriver(page, t)
  const counts = await countInputEvents(page)

  await editor.openNewReading()
  await editor.selectPreset("yearAhead")
  await editor.getEmptySlot().click()
  await editor.searchBox.fill("III, 2oc, 3oc, 4oc, 5oc, 6oc, 7oc, 8oc, 9oc, 2ow, 3ow, 4ow, XIX")
  await editor.getButton("Add 13 cards").click()
  await editor.getButton("Save").click()

  await expect(editor.getButton(/^13 · December.*The Sun/)).toBeVisible()
  expect((await counts.jsonValue()).tapCount).toBe(6)
})

test("designing a labelled seven-card spread takes 6 taps", async ({ openApp, page, t }) => {
  await openApp({ journal: "sample" })
  const editor = new EditorDriver(page, t)
  const counts = await countInputEvents(page)

  await editor.openNewReading()
  await editor.openSpreadChooser()
  await editor.getButton("Design one").click()
  await expect(page.getByRole("textbox", { name: "Name of the spread" })).toBeFocused()
  await page.keyboard.type("Chakras")
  await page.getByRole("textbox", { name: "Positions" }).click()
  await page.keyboard.type("Root\nBelly\nWill\nHeart\nVoice\nBrow\nCrown")
  await page.getByRole("radio", { name: "Arc" }).click()
  await editor.getButton("Save").click()

  await expect(editor.getButton("Spread, Chakras")).toBeVisible()
  await expect(editor.getButton("Crown, Choose a card")).toBeVisible()
  expect((await counts.jsonValue()).tapCount).toBe(6)
})

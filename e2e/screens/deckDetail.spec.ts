import { drawCardPicture } from "@dev/sample/drawCardPicture"

import { DeckDriver } from "../support/DeckDriver"
import { expect, test } from "../support/fixtures"
import { scrollToTop } from "../support/scrolling"

/** A 2000 x 1500 picture of the sample deck's cards, lying askew on a cloth. */
function buildSpreadPhoto(names: string[]) {
  const cards = names.map(
    (
      name,
      index,
    ) => `<g transform="translate(${250 + index * 560} 380) rotate(${index * 5 - 4}) scale(4.4)">
      ${drawCardPicture(name)}</g>`,
  )
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="2000" height="1500">
    <rect width="2000" height="1500" fill="#5c4a5e"/>${cards.join("")}</svg>`
  return { name: "spread.svg", mimeType: "image/svg+xml", buffer: Buffer.from(svg) }
}

test("an oracle deck's page, and adding its cards", async ({ openApp, page, t }) => {
  const app = await openApp({ journal: "sample", isPremium: true })
  const decks = new DeckDriver(page, t)
  await decks.openDeck("Kitchen Drawer Oracle")
  await app.captureScreen("deck-cards")

  await decks.openSection("readings")
  await app.captureScreen("deck-readings")

  await decks.openSection("notes")
  await app.captureScreen("deck-notes")

  await decks.openSection("cards")
  await decks.getButton(t("decks.addCards.title")).click()
  await page
    .getByLabel(t("decks.addCards.label"))
    .fill("1. Thimble\n2. Compass\n3. Feather\n4. Safety Pin\n5. Wishbone\n6. Last Stamp")
  await expect(page.getByText(t("decks.addCards.newCount", { count: 5 }))).toBeVisible()
  await app.captureScreen("deck-add-cards")
})

test("a card's page, photo, meaning and name", async ({ openApp, page, t }) => {
  const app = await openApp({ journal: "sample", isPremium: true })
  const decks = new DeckDriver(page, t)
  await decks.openDeck("Kitchen Drawer Oracle")
  await decks.getButton(/^Candle Stub/).click()
  await expect(page.getByText(t("decks.card.readings"))).toBeVisible()
  await app.captureScreen("card-page")

  await decks.getButton(t("common.edit")).click()
  await expect(page.getByLabel(t("decks.meaning.prompt"))).toBeVisible()
  await app.captureScreen("card-meaning-editor")

  await decks.getButton(t("common.close")).click()
  await decks.getButton(t("decks.more")).click()
  await app.captureScreen("card-menu")

  await decks.getButton(t("decks.card.rename.action")).click()
  await page.getByLabel(t("decks.card.rename.label"), { exact: true }).fill("Torch")
  await expect(decks.getButton(t("decks.card.rename.confirmMerge"))).toBeVisible()
  await app.captureScreen("card-merge")

  await decks.getButton(t("common.cancel")).click()
  await app.goBack()
  await decks.getButton("Bottle Opener").click()
  await expect(page.getByText(t("decks.card.notDrawn.allTime"))).toBeVisible()
  await app.captureScreen("card-page-undrawn")

  await decks.getButton(t("decks.card.photo.add")).click()
  await app.captureScreen("card-photo-sources")

  const photo = buildSpreadPhoto(["Thimble", "Spare Key"])
  await app.chooseFiles(decks.getButton(t("photos.sources.gallery")), photo)
  for (const control of ["tiltLeft", "moveDown"] as const) {
    await decks.getButton(t(`photos.crop.controls.${control}`)).click()
  }
  await decks.getButton(t("photos.crop.controls.zoomIn")).click({ clickCount: 9 })
  await app.captureScreen("card-photo-crop")

  await decks.getButton(t("photos.crop.save")).click()
  await expect(decks.getButton(t("decks.card.photo.change"))).toBeVisible()
  await app.captureScreen("card-photo-saved")
})

test("card faces from a reading's photo", async ({ openApp, page, t }) => {
  const app = await openApp({ journal: "sample", isPremium: true })
  const decks = new DeckDriver(page, t)
  await decks.getButton(/How do I tell Mum/).click()
  await decks.getButton(t("common.edit")).click()
  const photo = buildSpreadPhoto(["Thimble", "Spare Key", "Candle Stub"])
  await app.chooseFiles(decks.getButton(t("photos.sources.gallery")), photo)
  await decks.getButton(t("photos.remove", { number: 1 })).waitFor()
  await decks.getButton(t("common.save")).click()
  const facesButton = decks.getButton(t("photos.useForFaces", { count: 3 }))
  await scrollToTop(facesButton)
  await facesButton.click()

  await decks.getButton(t("photos.crop.controls.zoomIn")).click({ clickCount: 9 })
  await decks.getButton(t("photos.crop.saveAndContinue")).click()
  await expect(page.getByText(t("photos.crop.step", { number: 2, total: 3 }))).toBeVisible()
  const frame = page.getByRole("img", { name: t("photos.crop.frame") })
  const positions = { sourcePosition: { x: 300, y: 100 }, targetPosition: { x: 60, y: 90 } }
  await frame.dragTo(frame, { ...positions, steps: 12 })
  await app.captureScreen("card-photo-steps")
})

test("a deleted deck's page", async ({ openApp, page, t }) => {
  const app = await openApp({ journal: "sample", isPremium: true, actions: ["deleteGuestDecks"] })
  const decks = new DeckDriver(page, t)
  await app.openTab("Journal")
  await decks.getButton(/Candle Stub/).click()
  await decks.getButton(t("common.edit")).waitFor()
  await scrollToTop(decks.getButton(/Candle Stub/))
  await decks.getButton(/Candle Stub/).click()
  await page.getByText(t("decks.card.readings")).waitFor()
  await decks.getButton(t("decks.more")).click()
  await decks.getButton(t("decks.card.openDeck")).click()
  await expect(decks.getButton(t("decks.detail.addToCollection"))).toBeVisible()
  await app.captureScreen("deck-deleted")
})

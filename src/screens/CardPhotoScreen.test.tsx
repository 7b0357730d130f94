import { screen } from "@testing-library/react-native"

import { loadCollectionRecords } from "@/lib/records/collectionStorage"
import { insertDeck, insertDeckCard, insertReading } from "@test/database"
import { buildCard, GUEST_SCOPE } from "@test/factories"
import { storePhoto } from "@test/photos"
import {
  createTestDevice,
  openTab,
  pressButton,
  renderApp,
  restartApp,
  type TestDevice,
} from "@test/renderApp"
import { buildCatalogCard } from "@test/statistics"

let device: TestDevice

beforeEach(async () => {
  device = await createTestDevice()
})

async function takeCardPhoto(): Promise<void> {
  const deck = await insertDeck(device.database, {
    name: "Moss",
    kind: "oracle",
    cardSystem: "custom",
  })
  await insertDeckCard(device.database, { deckId: deck.id })
  await renderApp(device)
  await openTab("Decks")
  for (const name of [/Moss/, "Otter", "Add a photo", "Camera"]) await pressButton(name)
}

async function countCardPhotos(): Promise<number> {
  return (await loadCollectionRecords(device.database, GUEST_SCOPE)).cardPhotos.length
}

it("cuts each card's face from a reading's photo, and turns a reversed card upright", async () => {
  const cropJpeg = jest.spyOn(device.services.imageEncoder, "cropJpeg")
  await insertReading(device.database, {
    question: "Should I move?",
    cards: [buildCard(), buildCatalogCard("the_sun", { order: 1, reversed: true })],
    photos: [await storePhoto(device.services)],
  })
  await renderApp(device)
  await pressButton(/Should I move/)

  for (const name of ["Use as the cards’ faces", "Save and next", "Save photo"])
    await pressButton(name)

  await screen.findByText("2 photos saved")
  expect(cropJpeg.mock.calls.map(([, region]) => region.rotation)).toEqual([0, Math.PI])
  expect(await countCardPhotos()).toBe(2)
})

it("reports a failed save, which leaves the card without a photo", async () => {
  await takeCardPhoto()
  device.services.sqlStorage.setFailingStatementPattern(/into "records"/)

  await pressButton("Save photo")

  expect(await screen.findByRole("alert")).toHaveTextContent(/the card is unchanged/)
  expect(await countCardPhotos()).toBe(0)
})

it("resumes a photo that was taken while the process was killed", async () => {
  jest.spyOn(device.services.photoPicker, "pickPhotos").mockReturnValue(new Promise(() => {}))
  await takeCardPhoto()
  device.services.photoPicker.setPendingUris(["memory://camera/1.heic"])

  await restartApp(device)

  expect(await screen.findByRole("button", { name: "Save photo" })).toBeOnTheScreen()
})

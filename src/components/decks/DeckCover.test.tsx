import { screen, waitFor } from "@testing-library/react-native"

import { insertDeck } from "@test/database"
import { buildPhoto } from "@test/factories"
import { storePhoto } from "@test/photos"
import { createTestDevice, openTab, pressButton, renderApp } from "@test/renderApp"

function countImages(): number {
  return screen.container.queryAll(element => element.props.recyclingKey !== undefined).length
}

it("loads only a deck's first photo as its cover", async () => {
  const device = await createTestDevice()
  const firstPhoto = buildPhoto()
  await insertDeck(device.database, { photos: [firstPhoto, buildPhoto({ order: 1 })] })
  const getUri = jest.spyOn(device.services.photoFiles, "getUri")
  await renderApp(device)

  await openTab("Decks")

  await waitFor(() => expect(new Set(getUri.mock.calls.flat())).toEqual(new Set([firstPhoto.id])))
})

it("removes the cover from the editor together with its photo", async () => {
  const device = await createTestDevice()
  await insertDeck(device.database, { name: "Moss", photos: [await storePhoto(device.services)] })
  await renderApp(device)
  await openTab("Decks")
  await pressButton(/Moss/)
  await pressButton("Edit")
  // The tile, the deck's page, the editor's cover and the editor's thumbnail.
  await waitFor(() => expect(countImages()).toBe(4))

  await pressButton("Remove photo 1")

  expect(countImages()).toBe(2)
})

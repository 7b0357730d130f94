import { waitFor } from "@testing-library/react-native"

import { insertDeck } from "@test/database"
import { buildPhoto } from "@test/factories"
import { createTestDevice, openTab, renderApp } from "@test/renderApp"

it("loads only a deck's first photo as its cover", async () => {
  const device = await createTestDevice()
  const firstPhoto = buildPhoto()
  await insertDeck(device.database, { photos: [firstPhoto, buildPhoto({ order: 1 })] })
  const getUri = jest.spyOn(device.services.photoFiles, "getUri")
  await renderApp(device)

  await openTab("Decks")

  await waitFor(() => expect(new Set(getUri.mock.calls.flat())).toEqual(new Set([firstPhoto.id])))
})

import { act, screen, waitFor } from "@testing-library/react-native"

import { insertReading } from "@test/database"
import { openDataTransfer, saveResult } from "@test/dataTransfer"
import { buildPhoto } from "@test/factories"
import { createTestDevice, pressButton, type TestDevice } from "@test/renderApp"

let device: TestDevice

beforeEach(async () => {
  device = await createTestDevice()
})

it("is saved as a dated ZIP file", async () => {
  await openDataTransfer(device)

  await pressButton(/^Make a backup/)

  expect(await saveResult(device)).toEqual(["Duskleaf-backup-2027-01-08.zip"])
})

it("is not reported as saved after a cancelled save and a share", async () => {
  jest.spyOn(device.services.documents, "saveFiles").mockResolvedValue(false)
  await openDataTransfer(device)
  await pressButton(/^Make a backup/)

  await pressButton("Save to a folder")
  await screen.findByRole("button", { name: "Share", disabled: false })
  await pressButton("Share")

  await screen.findByText(/^Duskleaf can’t tell/)
  expect(screen.queryByRole("button", { name: "Done" })).toBeNull()
})

it("reports a photo whose file is absent", async () => {
  await insertReading(device.database, { photos: [buildPhoto()] })
  await openDataTransfer(device)

  await pressButton(/^Make a backup/)

  expect(await screen.findByText(/^1 photo isn’t available on this phone/)).toBeVisible()
})

it("stops reading photos after Cancel", async () => {
  await insertReading(device.database, { photos: [buildPhoto(), buildPhoto()] })
  const firstRead = Promise.withResolvers<null>()
  const readBytes = jest.spyOn(device.services.photoFiles, "readBytes")
  readBytes.mockReturnValueOnce(firstRead.promise)
  await openDataTransfer(device)
  await pressButton(/^Make a backup/)
  await waitFor(() => expect(readBytes).toHaveBeenCalled())

  await pressButton("Cancel")
  await act(async () => firstRead.resolve(null))

  await screen.findByText("Your journal as a book")
  expect(readBytes).toHaveBeenCalledTimes(1)
})

it("reports a failure to write", async () => {
  jest.spyOn(device.services.documents, "createFile").mockRejectedValue(new Error("No space"))
  await openDataTransfer(device)

  await pressButton(/^Make a backup/)

  expect(await screen.findByText("The backup couldn’t be made")).toBeVisible()
})

it("reports a failure to share", async () => {
  jest.spyOn(device.services.documents, "shareFile").mockRejectedValue(new Error("Unavailable"))
  await openDataTransfer(device)
  await pressButton(/^Make a backup/)

  await pressButton("Share")

  expect(await screen.findByRole("alert")).toHaveTextContent(/couldn’t be shared/)
})

import { Directory, File, Paths } from "expo-file-system"

import { photoFileStorage } from "./photoFileStorage"

const PHOTO_ID = "0b6f4d2e-7a51-4c39-8e10-5d2f9a7c3b48"
const BYTES = Uint8Array.of(1, 2, 3)

afterEach(() => {
  jest.restoreAllMocks()
  Paths.document.list().forEach(entry => entry.delete())
})

it("stores a photo in the document directory", async () => {
  await photoFileStorage.writeBytes(PHOTO_ID, BYTES)

  expect(await photoFileStorage.getUri(PHOTO_ID)).toBe(
    `file:///mock/document/photos/${PHOTO_ID}.jpg`,
  )
})

it("loads a photo after the document directory moved and the cache was emptied", async () => {
  await photoFileStorage.writeBytes(PHOTO_ID, BYTES)
  const movedDirectory = new Directory("file:///mock/updated/document")
  movedDirectory.create({ intermediates: true })

  await new Directory(Paths.document, "photos").move(movedDirectory)
  jest.spyOn(Paths, "document", "get").mockReturnValue(movedDirectory)
  Paths.cache.list().forEach(entry => entry.delete())

  expect(await photoFileStorage.readBytes(PHOTO_ID)).toEqual(BYTES)
})

it.each(["getUri", "readBytes"] as const)(
  "returns null from %s for an absent file",
  async method => {
    expect(await photoFileStorage[method](PHOTO_ID)).toBeNull()
  },
)

it("leaves no photo file after an interrupted write", async () => {
  jest.spyOn(File.prototype, "write").mockImplementation(async function (this: File) {
    this.writeSync(BYTES.subarray(0, 1))
    throw new Error("No space left on device")
  })

  await expect(photoFileStorage.writeBytes(PHOTO_ID, BYTES)).rejects.toThrow("No space left")

  expect(await photoFileStorage.listFiles()).toEqual([])
})

it("rejects with ENOSPC when a write fails on a full disk", async () => {
  jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(2)
  jest.spyOn(File.prototype, "write").mockRejectedValue(new Error("Das Volume ist voll."))

  await expect(photoFileStorage.writeBytes(PHOTO_ID, BYTES)).rejects.toThrow("ENOSPC")
})

it("lists a photo that was written twice once, by its id", async () => {
  await photoFileStorage.writeBytes(PHOTO_ID, BYTES)
  await photoFileStorage.writeBytes(PHOTO_ID, BYTES)

  expect(await photoFileStorage.listFiles()).toEqual([
    { photoId: PHOTO_ID, modifiedAt: expect.any(Date) },
  ])
})

it("accepts the deletion of a file that is already deleted", async () => {
  await photoFileStorage.writeBytes(PHOTO_ID, BYTES)

  await photoFileStorage.deleteFile(PHOTO_ID)
  await photoFileStorage.deleteFile(PHOTO_ID)

  expect(await photoFileStorage.getUri(PHOTO_ID)).toBeNull()
})

it("rejects a photo id that is a path", async () => {
  await expect(photoFileStorage.writeBytes("../journal", BYTES)).rejects.toThrow(
    'photoId "../journal" is not a file name',
  )
})

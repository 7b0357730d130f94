import { Directory, File } from "expo-file-system"

import { saveFiles } from "./saveFiles"
import { createTemporaryDirectory } from "./temporaryFiles"

let directory: Directory
let uri: string

function createNativeError(code: string): Error {
  return Object.assign(new Error(code), { code })
}

function listSavedNames(): string[] {
  return directory.list().map(entry => entry.name)
}

beforeEach(async () => {
  directory = createTemporaryDirectory()
  jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue(directory)
  const file = new File(createTemporaryDirectory(), "backup.zip")
  await file.write("ZIP")
  uri = file.uri
})

afterEach(() => jest.restoreAllMocks())

it("numbers each further copy of one name", async () => {
  for (let index = 0; index < 3; index++) await saveFiles([uri])

  expect(listSavedNames()).toEqual(["backup.zip", "backup_2.zip", "backup_3.zip"])
})

it("numbers a copy whose name Android's document provider reports as taken", async () => {
  const error = createNativeError("ERR_DESTINATION_ALREADY_EXISTS")
  jest.spyOn(File.prototype, "copy").mockRejectedValueOnce(error)

  await saveFiles([uri])

  expect(listSavedNames()).toEqual(["backup_2.zip"])
})

it.each(["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"])(
  "returns false when the picker rejects with %s",
  async code => {
    jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(createNativeError(code))

    expect(await saveFiles([uri])).toBe(false)
  },
)

it("rejects when the copy fails", async () => {
  jest.spyOn(File.prototype, "copy").mockRejectedValue(new Error("No space"))

  await expect(saveFiles([uri])).rejects.toThrow("No space")
})

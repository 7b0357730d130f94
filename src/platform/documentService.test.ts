import { Asset } from "expo-asset"
import { File, Paths } from "expo-file-system"
import { printToFileAsync } from "expo-print"
import { shareAsync } from "expo-sharing"

import { documentService } from "./documentService"

jest.mock("expo-asset", () => ({ Asset: { fromModule: jest.fn() } }))
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }))
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }))

async function writeCacheFile(name: string, bytes: Uint8Array) {
  const file = new File(Paths.cache, name)
  await file.write(bytes)
  return file
}

function mockPickedFile(file: File | null) {
  const pickFileAsync: jest.SpyInstance = jest.spyOn(File, "pickFileAsync")
  pickFileAsync.mockResolvedValue({ canceled: file === null, result: file })
}

it("returns null when the user cancels the file picker", async () => {
  mockPickedFile(null)

  expect(await documentService.pickFile()).toBeNull()
})

it("reports the name and size of the picked file", async () => {
  mockPickedFile(await writeCacheFile("My log.csv", Uint8Array.of(1, 2, 3, 4)))

  expect(await documentService.pickFile()).toMatchObject({
    name: "My log.csv",
    byteCount: 4,
  })
})

it.each([
  [1, 2, [2, 3]],
  [3, 10, [4]],
  [4, 1, []],
])("reads the picked file at offset %i with length %i", async (offset, length, expected) => {
  mockPickedFile(await writeCacheFile("log.csv", Uint8Array.of(1, 2, 3, 4)))
  const file = await documentService.pickFile()

  expect(await file?.readBytes(offset, length)).toEqual(Uint8Array.from(expected))
})

it("appends chunks in order", async () => {
  const file = await documentService.createFile("backup.zip")

  await file.appendBytes(Uint8Array.of(1, 2))
  await file.appendBytes(Uint8Array.of(3))

  expect(await new File(await file.close()).bytes()).toEqual(Uint8Array.of(1, 2, 3))
})

it("deletes a discarded file, also after it was closed", async () => {
  const file = await documentService.createFile("backup.zip")
  const uri = await file.close()

  await file.discard()

  expect(new File(uri).exists).toBe(false)
})

it("keeps a file for the rest of the run", async () => {
  const uri = await (await documentService.createFile("first.zip")).close()

  await documentService.createFile("second.zip")

  expect(new File(uri).exists).toBe(true)
})

it("deletes the temporary files of an earlier run", async () => {
  const uri = await (await documentService.createFile("first.zip")).close()

  await documentService.deleteTemporaryFiles()

  expect(new File(uri).exists).toBe(false)
})

it("gives a PDF the requested name in place of a random one", async () => {
  const printedFile = await writeCacheFile("7F3A.pdf", Uint8Array.of(7))
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 })

  const file = new File(await documentService.createPdf("Journal 2026.pdf", "<p></p>", "a4"))

  expect({ name: file.name, size: file.size }).toEqual({ name: "Journal 2026.pdf", size: 1 })
})

it("prints Letter paper at 8.5 by 11 inches", async () => {
  const printedFile = await writeCacheFile("7F3A.pdf", Uint8Array.of(7))
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 })

  await documentService.createPdf("Journal.pdf", "<p></p>", "letter")

  expect(jest.mocked(printToFileAsync).mock.lastCall).toMatchObject([{ width: 612, height: 792 }])
})

it("shares a file with its MIME type", async () => {
  await documentService.shareFile("file:///backup.zip", "application/zip")

  expect(shareAsync).toHaveBeenCalledWith("file:///backup.zip", { mimeType: "application/zip" })
})

it("reads an asset from its local copy", async () => {
  const { uri } = await writeCacheFile("font.ttf", Uint8Array.of(5, 6))
  const asset = { downloadAsync: async () => ({ uri: "assets_font", localUri: uri }) }
  jest.mocked(Asset.fromModule).mockReturnValue(asset as Asset)

  expect(await documentService.readAssetBytes(1)).toEqual(Uint8Array.of(5, 6))
})

import { createMemoryInputFile } from "@dev/fakes/createMemoryInputFile"

import { readSpreadsheetText } from "./readTable"

it("decodes UTF-8 and drops its byte order mark", async () => {
  expect(await readSpreadsheetText(createMemoryInputFile("log.csv", "\ufeffL’Étoile"))).toBe(
    "L’Étoile",
  )
})

it.each([
  ["Windows-1252", Buffer.from("Münzen", "latin1")],
  ["UTF-16", Buffer.from("\ufeffDate", "utf16le")],
])("rejects %s", async (_encoding, bytes) => {
  await expect(readSpreadsheetText(createMemoryInputFile("log.csv", bytes))).rejects.toMatchObject({
    code: "invalid_encoding",
  })
})

it("rejects a file over 25 MB without reading it", async () => {
  const file = { name: "log.csv", byteCount: 25 * 1024 * 1024 + 1, readBytes: jest.fn() }

  await expect(readSpreadsheetText(file)).rejects.toMatchObject({ code: "file_too_large" })
  expect(file.readBytes).not.toHaveBeenCalled()
})

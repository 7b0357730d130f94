import { File, Paths } from "expo-file-system"

import { deleteTemporaryFiles, storeTemporaryFile } from "./temporaryFiles"

it("leaves no copy of a picked file after the deletion", async () => {
  const pickedFile = new File(Paths.cache, "backup.zip")
  await pickedFile.write("ZIP")
  await storeTemporaryFile(pickedFile)

  await deleteTemporaryFiles()

  expect(Paths.cache.list()).toEqual([])
})

it("keeps the user's original behind a content URI", async () => {
  const uri = "content://downloads/document/backup.zip"
  new File(uri).create({ intermediates: true })

  await storeTemporaryFile(new File(uri))

  expect(new File(uri).exists).toBe(true)
})

import { randomUUID } from "expo-crypto"
import { Directory, File, Paths } from "expo-file-system"

export function createTemporaryDirectory(): Directory {
  const directory = new Directory(getRootDirectory(), randomUUID())
  directory.create({ intermediates: true })
  return directory
}

/**
 * Puts a picker's result where `deleteTemporaryFiles` deletes it. A `file:` URI is a copy that the
 * picker made for the app, so it is moved. An Android `content:` URI is the user's original, which
 * hides the file name and may not support seeking, so it is copied.
 */
export async function storeTemporaryFile(pickedFile: File): Promise<File> {
  const { uri } = pickedFile
  const directory = createTemporaryDirectory()
  await (uri.startsWith("file:") ? pickedFile.move(directory) : pickedFile.copy(directory))
  const [storedFile] = directory.list()
  if (!(storedFile instanceof File)) throw new Error(`Storing "${uri}" created no file`)
  return storedFile
}

export async function deleteTemporaryFiles(): Promise<void> {
  const rootDirectory = getRootDirectory()
  if (rootDirectory.exists) rootDirectory.delete()
}

function getRootDirectory(): Directory {
  return new Directory(Paths.cache, "documents")
}

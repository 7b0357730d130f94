import { Directory, File } from "expo-file-system"

import { hasNativeErrorCode } from "./nativeErrors"

const CANCELLATION_CODES = ["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"]

export async function saveFiles(uris: string[]): Promise<boolean> {
  const directory = await pickDirectory()
  if (!directory) return false
  for (const uri of uris) await copyUnderUnusedName(new File(uri), directory)
  return true
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync()
  } catch (error) {
    if (hasNativeErrorCode(error, ...CANCELLATION_CODES)) return null
    throw error
  }
}

/** Renames `file` meanwhile, because a copy into a `content:` directory takes the source's name. */
async function copyUnderUnusedName(file: File, directory: Directory): Promise<void> {
  const { name } = file
  try {
    for (let copyNumber = 2; !(await tryCopyFile(file, directory)); copyNumber++) {
      file.rename(name.replace(/(\.\w+)?$/, `_${copyNumber}$1`))
    }
  } finally {
    if (file.name !== name) file.rename(name)
  }
}

/** Returns false if `directory` has a file of the same name. */
async function tryCopyFile(file: File, directory: Directory): Promise<boolean> {
  // iOS has no error code for this case, and Android's `content:` URIs have no child paths.
  if (directory.uri.startsWith("file:") && new File(directory, file.name).exists) return false
  try {
    await file.copy(directory)
    return true
  } catch (error) {
    if (hasNativeErrorCode(error, "ERR_DESTINATION_ALREADY_EXISTS")) return false
    throw error
  }
}

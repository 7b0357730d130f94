import { randomUUID } from "expo-crypto"
import { Directory, File, Paths } from "expo-file-system"

import type { PhotoFileStorage } from "@/lib/services"

const EXTENSION = ".jpg"
const PHOTO_ID_PATTERN = /^[\w-]+$/

export const photoFileStorage: PhotoFileStorage = {
  async getUri(photoId) {
    const file = getPhotoFile(photoId)
    return file.exists ? file.uri : null
  },
  async readBytes(photoId) {
    const file = getPhotoFile(photoId)
    return file.exists ? file.bytes() : null
  },
  async writeBytes(photoId, bytes) {
    const file = getPhotoFile(photoId)
    const temporaryFile = new File(Paths.cache, `${randomUUID()}.tmp`)
    await temporaryFile.write(bytes).catch(cause => {
      // iOS localizes the message of a failed write, so it does not identify a full disk.
      throw Paths.availableDiskSpace < bytes.length ? new Error("ENOSPC", { cause }) : cause
    })
    getPhotoDirectory().create({ idempotent: true })
    await temporaryFile.move(file, { overwrite: true })
  },
  async listFiles() {
    const directory = getPhotoDirectory()
    if (!directory.exists) return []
    return directory
      .list()
      .filter(entry => entry instanceof File)
      .map(file => ({
        photoId: file.name.replace(EXTENSION, ""),
        // A file of unknown age counts as new, so that no cleanup removes it.
        modifiedAt: new Date(file.lastModified ?? Date.now()),
      }))
  },
  async deleteFile(photoId) {
    const file = getPhotoFile(photoId)
    if (file.exists) file.delete()
  },
}

// Never store this path: iOS moves the document directory when the app is updated.
function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, "photos")
}

function getPhotoFile(photoId: string): File {
  if (!PHOTO_ID_PATTERN.test(photoId)) throw new Error(`photoId "${photoId}" is not a file name`)
  return new File(getPhotoDirectory(), photoId + EXTENSION)
}

import type { Clock, PhotoFileStorage } from "@/lib/services"

export function createMemoryPhotoFileStorage(clock: Clock): PhotoFileStorage {
  const files = new Map<string, { bytes: Uint8Array; modifiedAt: Date }>()

  return {
    getUri: async photoId => (files.has(photoId) ? `memory://photos/${photoId}.jpg` : null),
    readBytes: async photoId => files.get(photoId)?.bytes ?? null,
    async writeBytes(photoId, bytes) {
      files.set(photoId, { bytes: new Uint8Array(bytes), modifiedAt: clock.getNow() })
    },
    listFiles: async () => [...files].map(([photoId, { modifiedAt }]) => ({ photoId, modifiedAt })),
    async deleteFile(photoId) {
      files.delete(photoId)
    },
  }
}

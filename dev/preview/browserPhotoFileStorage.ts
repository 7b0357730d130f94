import type { PhotoFileStorage } from "@/lib/services"

const PATH_PREFIX = "/photos/"

/** Keeps photos in the browser's Cache API, where a write is atomic and survives a reload. */
export async function openBrowserPhotoFileStorage(): Promise<PhotoFileStorage> {
  const cache = await caches.open("photos")
  const objectUrls = new Map<string, string>()

  return {
    async getUri(photoId) {
      const response = await cache.match(PATH_PREFIX + photoId)
      if (!response) return null
      const objectUrl = objectUrls.get(photoId) ?? URL.createObjectURL(await response.blob())
      objectUrls.set(photoId, objectUrl)
      return objectUrl
    },
    async readBytes(photoId) {
      const response = await cache.match(PATH_PREFIX + photoId)
      return response ? new Uint8Array(await response.arrayBuffer()) : null
    },
    async writeBytes(photoId, bytes) {
      const headers = { "Content-Type": "image/jpeg", "Last-Modified": new Date().toUTCString() }
      await cache.put(PATH_PREFIX + photoId, new Response(new Uint8Array(bytes), { headers }))
      objectUrls.delete(photoId)
    },
    async listFiles() {
      const files = (await cache.keys()).map(async request => {
        const response = await cache.match(request)
        return {
          photoId: new URL(request.url).pathname.slice(PATH_PREFIX.length),
          modifiedAt: new Date(response?.headers.get("Last-Modified") ?? Date.now()),
        }
      })
      return Promise.all(files)
    },
    async deleteFile(photoId) {
      await cache.delete(PATH_PREFIX + photoId)
    },
  }
}

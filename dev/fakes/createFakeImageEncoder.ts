import type { ImageEncoder } from "@/lib/services"

export interface FakeImageEncoder extends ImageEncoder {
  markUnreadable(uri: string): void
}

const JPEG_HEADER = [0xff, 0xd8, 0xff, 0xe0]
const JPEG_TRAILER = [0xff, 0xd9]

/** Treats every source as a large 4:3 image. The bytes are the URI between JPEG markers. */
export function createFakeImageEncoder(): FakeImageEncoder {
  const unreadableUris = new Set<string>()

  function assertReadable(uri: string): void {
    if (unreadableUris.has(uri)) throw new Error(`Cannot decode the image at uri "${uri}"`)
  }

  function encodeUri(uri: string): Uint8Array {
    assertReadable(uri)
    return Uint8Array.from([...JPEG_HEADER, ...new TextEncoder().encode(uri), ...JPEG_TRAILER])
  }

  return {
    async encodeJpeg(uri, maxEdge) {
      return { bytes: encodeUri(uri), width: maxEdge, height: Math.round((maxEdge * 3) / 4) }
    },
    async measureImage(uri) {
      assertReadable(uri)
      return { width: 2048, height: 1536 }
    },
    cropJpeg: async (uri, _region, { width, height }) => ({ bytes: encodeUri(uri), width, height }),
    markUnreadable(uri) {
      unreadableUris.add(uri)
    },
  }
}

import type { PhotoPicker, PhotoSource } from "@/lib/services"

export interface FakePhotoPicker extends PhotoPicker {
  setSourceDenied(source: PhotoSource, isDenied: boolean): void
  /** Sets the result of the next pick; an empty list cancels it. The default is one new photo. */
  setNextUris(uris: string[]): void
  /** Sets what the next `getPendingUris` returns, as after Android killed the process. */
  setPendingUris(uris: string[] | null): void
}

export function createFakePhotoPicker(): FakePhotoPicker {
  const isDeniedBySource = { camera: false, gallery: false }
  let nextUris: string[] | null = null
  let pendingUris: string[] | null = []
  let pickCount = 0

  return {
    async pickPhotos(source, maxCount) {
      if (isDeniedBySource[source]) return { status: "denied" }
      pickCount += 1
      const uris = nextUris ?? [`memory://${source}/${pickCount}.heic`]
      nextUris = null
      return { status: "granted", uris: uris.slice(0, maxCount) }
    },
    async getPendingUris() {
      const uris = pendingUris
      pendingUris = []
      return uris
    },
    setSourceDenied(source, isDenied) {
      isDeniedBySource[source] = isDenied
    },
    setNextUris(uris) {
      nextUris = uris
    },
    setPendingUris(uris) {
      pendingUris = uris
    },
  }
}

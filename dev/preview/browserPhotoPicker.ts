import type { PhotoPicker } from "@/lib/services"

import { pickBrowserFiles } from "./pickBrowserFiles"

/** The file chooser stands in for both the camera and the gallery. */
export const browserPhotoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    const files = await pickBrowserFiles({ accept: "image/*", multiple: source === "gallery" })
    const uris = files.slice(0, maxCount).map(file => URL.createObjectURL(file))
    return { status: "granted", uris }
  },
  getPendingUris: async () => [],
}

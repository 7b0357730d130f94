import type { PhotoPicker } from "@/lib/services"

/** The file chooser stands in for both the camera and the gallery. */
export const browserPhotoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    const files = await pickBrowserFiles({ accept: "image/*", multiple: source === "gallery" })
    const uris = files.slice(0, maxCount).map(file => URL.createObjectURL(file))
    return { status: "granted", uris }
  },
  getPendingUris: async () => [],
}

/** Resolves with an empty list when the user cancels. */
export function pickBrowserFiles(
  options: { accept?: string; multiple?: boolean } = {},
): Promise<File[]> {
  const input = Object.assign(document.createElement("input"), { type: "file", ...options })
  return new Promise(resolve => {
    input.onchange = () => resolve(Array.from(input.files ?? []))
    input.oncancel = () => resolve([])
    input.click()
  })
}

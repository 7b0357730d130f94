import { useEffect, useEffectEvent, useState } from "react"

import type { Photo } from "@/lib/records/schemas/fields"
import { useServices, type PhotoPicker, type PhotoSource } from "@/lib/services"

import { importPhoto } from "./importPhoto"

export type PhotoErrorCode = `${PhotoSource}Denied` | "pickerFailed" | "importFailed" | "pickLost"

export type PhotoFieldOptions = {
  photos: Photo[]
  maxCount: number
  onChange: (photos: Photo[]) => void
  /** From `useDraft`. Android may kill the process while the picker is open. */
  runWithStoredDraft: (task: () => Promise<void>) => Promise<void>
}

type PhotoFieldState = {
  /** `photos` must not change while this is true: the new photos are appended to its earlier value. */
  isAdding: boolean
  errorCode: PhotoErrorCode | null
  addPhotos: (source: PhotoSource) => Promise<void>
  removePhoto: (photoId: string) => void
}

/** Never rejects. `uris` is empty after an error, and when the user cancels. */
export async function pickPhotoUris(
  photoPicker: PhotoPicker,
  source: PhotoSource,
  maxCount: number,
): Promise<{ uris: string[]; errorCode: PhotoErrorCode | null }> {
  const result = await photoPicker.pickPhotos(source, maxCount).catch(() => null)
  if (result?.status === "granted") return { uris: result.uris, errorCode: null }
  return { uris: [], errorCode: result ? `${source}Denied` : "pickerFailed" }
}

export function usePhotoField(options: PhotoFieldOptions): PhotoFieldState {
  const { photos, maxCount, onChange, runWithStoredDraft } = options
  const services = useServices()
  const { photoPicker } = services
  const [isAdding, setIsAdding] = useState(false)
  const [errorCode, setErrorCode] = useState<PhotoErrorCode | null>(null)
  const remainingCount = maxCount - photos.length

  function setPhotos(nextPhotos: Omit<Photo, "order">[]): void {
    onChange(nextPhotos.map((photo, order) => ({ ...photo, order })))
  }

  async function pickUris(source: PhotoSource): Promise<string[]> {
    const result = await pickPhotoUris(photoPicker, source, remainingCount)
    setErrorCode(result.errorCode)
    return result.uris
  }

  async function importUris(uris: string[]): Promise<void> {
    const nextPhotos: Omit<Photo, "order">[] = [...photos]
    // One at a time, because a decoded camera image takes about 50 MB of memory.
    for (const uri of uris.slice(0, remainingCount)) {
      try {
        nextPhotos.push(await importPhoto(services, uri))
        setPhotos(nextPhotos)
      } catch {
        setErrorCode("importFailed")
      }
    }
  }

  async function runImport(getUris: () => Promise<string[]>): Promise<void> {
    setErrorCode(null)
    setIsAdding(true)
    await runWithStoredDraft(async () => importUris(await getUris()))
    setIsAdding(false)
  }

  const importPendingUris = useEffectEvent((uris: string[] | null) => {
    if (uris === null) setErrorCode("pickLost")
    else if (uris.length > 0) void runImport(async () => uris)
  })

  useEffect(() => {
    photoPicker.getPendingUris().then(
      uris => importPendingUris(uris),
      () => setErrorCode("importFailed"),
    )
  }, [photoPicker])

  return {
    isAdding,
    errorCode,
    addPhotos: source => runImport(() => pickUris(source)),
    removePhoto: photoId => setPhotos(photos.filter(({ id }) => id !== photoId)),
  }
}

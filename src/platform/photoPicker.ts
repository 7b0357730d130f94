import { reloadAppAsync } from "expo"
import { File, Paths } from "expo-file-system"
import * as ImagePicker from "expo-image-picker"
import { useState } from "react"
import { AppState } from "react-native"

import type { PhotoPicker, PhotoPickResult } from "@/lib/services"
import { useOnForeground } from "@/lib/utils/useOnForeground"

import { hasNativeErrorCode } from "./nativeErrors"
import { storeTemporaryFile } from "./temporaryFiles"

// Android 9 and earlier also ask for storage access as the camera opens.
const PERMISSION_ERROR_CODE = "ERR_USER_REJECTED_PERMISSIONS"

let pendingPick: Promise<PhotoPickResult> | null = null

export const photoPicker: PhotoPicker = {
  pickPhotos(source, maxCount) {
    if (pendingPick) return Promise.resolve({ status: "granted", uris: [] })
    pendingPick = runWithMarker(() =>
      source === "camera" ? takePhoto() : selectPhotos(maxCount),
    ).finally(() => {
      pendingPick = null
    })
    return pendingPick
  },
  async getPendingUris() {
    // Leaves the marker of a pick that never settles to the runtime that follows the reload.
    await Promise.allSettled([pendingPick])
    const wasInterrupted = deleteMarker()
    const result = await ImagePicker.getPendingResultAsync()
    if (result && "assets" in result) return storeAssets(result)
    return wasInterrupted ? null : []
  },
}

/**
 * For the root component, which mounts again only when Android recreates the activity. A pick that
 * is pending then never settles, because expo-modules-core registers its callback under a new key,
 * and expo-image-picker reports every later pick as cancelled until a reload recreates the module.
 */
export function useReloadAfterInterruptedPick(): void {
  const [isInterrupted] = useState(() => pendingPick !== null)
  useOnForeground(() => {
    // A reload needs a resumed activity.
    if (isInterrupted && AppState.currentState === "active") {
      void reloadAppAsync("The activity was destroyed during a photo pick")
    }
  })
}

async function runWithMarker(runPick: () => Promise<PhotoPickResult>): Promise<PhotoPickResult> {
  getMarkerFile().create({ overwrite: true })
  return runPick().finally(deleteMarker)
}

/** Returns whether the marker existed. */
function deleteMarker(): boolean {
  const file = getMarkerFile()
  const { exists } = file
  if (exists) file.delete()
  return exists
}

/** Exists while a pick is open, and so outlasts a process or runtime that ends meanwhile. */
function getMarkerFile(): File {
  return new File(Paths.cache, "pending-photo-pick")
}

async function takePhoto(): Promise<PhotoPickResult> {
  const permission = await ImagePicker.requestCameraPermissionsAsync()
  if (!permission.granted) return { status: "denied" }
  try {
    const result = await ImagePicker.launchCameraAsync({ mediaTypes: "images" })
    return { status: "granted", uris: await storeAssets(result) }
  } catch (error) {
    if (hasNativeErrorCode(error, PERMISSION_ERROR_CODE)) return { status: "denied" }
    throw error
  }
}

// The system's photo picker runs outside the app, so neither platform needs a permission for it.
async function selectPhotos(maxCount: number): Promise<PhotoPickResult> {
  const result = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: "images",
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: maxCount,
  })
  return { status: "granted", uris: await storeAssets(result) }
}

// The picker never deletes its full-size copies, which can include the photo's location.
async function storeAssets({ assets }: ImagePicker.ImagePickerResult): Promise<string[]> {
  const files = await Promise.all(
    (assets ?? []).map(({ uri }) => storeTemporaryFile(new File(uri))),
  )
  return files.map(file => file.uri)
}

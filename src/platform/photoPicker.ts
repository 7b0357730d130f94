import { File } from "expo-file-system"
import * as ImagePicker from "expo-image-picker"

import type { PhotoPicker, PhotoPickResult } from "@/lib/services"

import { hasNativeErrorCode } from "./nativeErrors"
import { storeTemporaryFile } from "./temporaryFiles"

// Android 9 and earlier also ask for storage access as the camera opens.
const PERMISSION_ERROR_CODE = "ERR_USER_REJECTED_PERMISSIONS"

export const photoPicker: PhotoPicker = {
  pickPhotos: (source, maxCount) => (source === "camera" ? takePhoto() : selectPhotos(maxCount)),
  async getPendingUris() {
    const result = await ImagePicker.getPendingResultAsync()
    return result && "assets" in result ? storeAssets(result) : []
  },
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

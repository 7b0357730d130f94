import * as ImagePicker from "expo-image-picker"

import type { PhotoPicker, PhotoPickResult } from "@/lib/services"

// Android 9 and earlier also ask for storage access as the camera opens.
const PERMISSION_ERROR_CODE = "ERR_USER_REJECTED_PERMISSIONS"

export const photoPicker: PhotoPicker = {
  pickPhotos: (source, maxCount) => (source === "camera" ? takePhoto() : selectPhotos(maxCount)),
  async getPendingUris() {
    const result = await ImagePicker.getPendingResultAsync()
    return result && "assets" in result ? getUris(result) : []
  },
}

async function takePhoto(): Promise<PhotoPickResult> {
  const permission = await ImagePicker.requestCameraPermissionsAsync()
  if (!permission.granted) return { status: "denied" }
  try {
    const result = await ImagePicker.launchCameraAsync({ mediaTypes: "images" })
    return { status: "granted", uris: getUris(result) }
  } catch (error) {
    if (isPermissionError(error)) return { status: "denied" }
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
  return { status: "granted", uris: getUris(result) }
}

function getUris(result: ImagePicker.ImagePickerResult): string[] {
  return result.canceled ? [] : result.assets.map(asset => asset.uri)
}

function isPermissionError(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === PERMISSION_ERROR_CODE
}

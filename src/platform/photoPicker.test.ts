import { renderHook } from "@testing-library/react-native"
import { reloadAppAsync } from "expo"
import { File, Paths } from "expo-file-system"
import * as ImagePicker from "expo-image-picker"
import { AppState } from "react-native"

import { photoPicker, useReloadAfterInterruptedPick } from "./photoPicker"

jest.mock("expo", () => ({ ...jest.requireActual("expo"), reloadAppAsync: jest.fn() }))
jest.mock("expo-image-picker")

const STORED_URI = expect.stringMatching(/\/documents\/[\w-]+\/photo\.jpg$/)

const vendor = jest.mocked(ImagePicker)

async function createPickerResult(): Promise<ImagePicker.ImagePickerSuccessResult> {
  const file = new File(Paths.cache, "photo.jpg")
  await file.write("JPEG")
  return { canceled: false, assets: [{ uri: file.uri, width: 4032, height: 3024 }] }
}

function mockCameraPermission(granted: boolean) {
  vendor.requestCameraPermissionsAsync.mockResolvedValue({
    granted,
  } as ImagePicker.PermissionResponse)
}

beforeEach(() => {
  jest.clearAllMocks()
  mockCameraPermission(true)
})

it("returns the camera's photo as a temporary file", async () => {
  vendor.launchCameraAsync.mockResolvedValue(await createPickerResult())

  expect(await photoPicker.pickPhotos("camera", 6)).toEqual({
    status: "granted",
    uris: [STORED_URI],
  })
})

it("reports a denied camera permission", async () => {
  mockCameraPermission(false)

  expect(await photoPicker.pickPhotos("camera", 6)).toEqual({ status: "denied" })
})

it("reports a permission that is denied as the camera opens", async () => {
  const error = Object.assign(new Error("Rejected"), { code: "ERR_USER_REJECTED_PERMISSIONS" })
  vendor.launchCameraAsync.mockRejectedValue(error)

  expect(await photoPicker.pickPhotos("camera", 6)).toEqual({ status: "denied" })
})

it("rethrows any other camera error", async () => {
  vendor.launchCameraAsync.mockRejectedValue(new Error("No camera app"))

  await expect(photoPicker.pickPhotos("camera", 6)).rejects.toThrow("No camera app")
})

it("limits the gallery selection to maxCount", async () => {
  vendor.launchImageLibraryAsync.mockResolvedValue(await createPickerResult())

  await photoPicker.pickPhotos("gallery", 2)

  expect(vendor.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 2 }),
  )
})

it("returns no URI when the user cancels", async () => {
  vendor.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null })

  expect(await photoPicker.pickPhotos("gallery", 6)).toEqual({ status: "granted", uris: [] })
})

it("returns the photo of a pending result", async () => {
  vendor.getPendingResultAsync.mockResolvedValue(await createPickerResult())

  expect(await photoPicker.getPendingUris()).toEqual([STORED_URI])
})

it.each([{ code: "ERR_FAILED", message: "Failed" }, null])(
  "returns no URI for the pending result %j",
  async result => {
    vendor.getPendingResultAsync.mockResolvedValue(result)

    expect(await photoPicker.getPendingUris()).toEqual([])
  },
)

it("reports once that the pick of an earlier process has no result", async () => {
  new File(Paths.cache, "pending-photo-pick").create()
  vendor.getPendingResultAsync.mockResolvedValue(null)

  expect([await photoPicker.getPendingUris(), await photoPicker.getPendingUris()]).toEqual([
    null,
    [],
  ])
})

it("reloads for a root that mounts during a pick, and for no other", async () => {
  AppState.currentState = "active"
  const { promise, resolve } = Promise.withResolvers<ImagePicker.ImagePickerResult>()
  vendor.launchCameraAsync.mockReturnValue(promise)
  await renderHook(useReloadAfterInterruptedPick)

  const pick = photoPicker.pickPhotos("camera", 1)
  await renderHook(useReloadAfterInterruptedPick)
  resolve({ canceled: true, assets: null })
  await pick
  await renderHook(useReloadAfterInterruptedPick)

  expect(reloadAppAsync).toHaveBeenCalledTimes(1)
})

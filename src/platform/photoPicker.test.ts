import * as ImagePicker from "expo-image-picker"

import { photoPicker } from "./photoPicker"

jest.mock("expo-image-picker")

const vendor = jest.mocked(ImagePicker)

function buildResult(...uris: string[]): ImagePicker.ImagePickerResult {
  return { canceled: false, assets: uris.map(uri => ({ uri, width: 4032, height: 3024 })) }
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

it("returns the camera's photo", async () => {
  vendor.launchCameraAsync.mockResolvedValue(buildResult("file:///a.jpg"))

  expect(await photoPicker.pickPhotos("camera", 6)).toEqual({
    status: "granted",
    uris: ["file:///a.jpg"],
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

it("passes on any other camera error", async () => {
  vendor.launchCameraAsync.mockRejectedValue(new Error("No camera app"))

  await expect(photoPicker.pickPhotos("camera", 6)).rejects.toThrow("No camera app")
})

it("limits the gallery selection to maxCount", async () => {
  vendor.launchImageLibraryAsync.mockResolvedValue(buildResult("file:///a.jpg"))

  await photoPicker.pickPhotos("gallery", 2)

  expect(vendor.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 2 }),
  )
})

it("returns no URI when the user cancels", async () => {
  vendor.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null })

  expect(await photoPicker.pickPhotos("gallery", 6)).toEqual({ status: "granted", uris: [] })
})

it.each([
  ["a photo", buildResult("file:///a.jpg"), ["file:///a.jpg"]],
  ["an error", { code: "ERR_FAILED", message: "Failed" }, []],
  ["nothing", null, []],
])("reads a pending result that holds %s", async (_description, result, expectedUris) => {
  vendor.getPendingResultAsync.mockResolvedValue(result)

  expect(await photoPicker.getPendingUris()).toEqual(expectedUris)
})

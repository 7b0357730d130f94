import { File, Paths } from "expo-file-system"
import { ImageManipulator, type ImageManipulatorContext } from "expo-image-manipulator"

import { imageEncoder } from "./imageEncoder"

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}))

const SOURCE_URI = "file:///mock/cache/original.jpg"
const ENCODED_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9)

function mockManipulator() {
  const encodedFile = new File(Paths.cache, "encoded.jpg")
  const image = {
    release: jest.fn(),
    async saveAsync() {
      await encodedFile.write(ENCODED_BYTES)
      return { uri: encodedFile.uri, width: 800, height: 600 }
    },
  }
  const context = { release: jest.fn(), renderAsync: jest.fn(async () => image) }
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue(context as unknown as ImageManipulatorContext)
  return { context, image, encodedFile }
}

it("bounds both edges while decoding", async () => {
  mockManipulator()

  await imageEncoder.encodeJpeg(SOURCE_URI, 1600)

  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(SOURCE_URI, {
    maxWidth: 1600,
    maxHeight: 1600,
  })
})

it("re-encodes a JPEG under the maximum edge, so that its location is dropped", async () => {
  mockManipulator()
  await new File(SOURCE_URI).write("Exif GPSLatitude")

  const image = await imageEncoder.encodeJpeg(SOURCE_URI, 1600)

  expect(image).toEqual({ bytes: ENCODED_BYTES, width: 800, height: 600 })
})

it("deletes the manipulator's file", async () => {
  const { encodedFile } = mockManipulator()

  await imageEncoder.encodeJpeg(SOURCE_URI, 1600)

  expect(encodedFile.exists).toBe(false)
})

it("releases the bitmap", async () => {
  const { image } = mockManipulator()

  await imageEncoder.encodeJpeg(SOURCE_URI, 1600)

  expect(image.release).toHaveBeenCalledTimes(1)
})

it("releases the context when the source is not an image", async () => {
  const { context } = mockManipulator()
  context.renderAsync.mockRejectedValue(new Error("Could not load the image"))

  await expect(imageEncoder.encodeJpeg(SOURCE_URI, 1600)).rejects.toThrow("Could not load")

  expect(context.release).toHaveBeenCalledTimes(1)
})

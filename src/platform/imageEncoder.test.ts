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
    width: 1000,
    height: 1640,
    release: jest.fn(),
    async saveAsync() {
      await encodedFile.write(ENCODED_BYTES)
      return { uri: encodedFile.uri, width: 800, height: 600 }
    },
  }
  const context = {
    rotate: jest.fn(),
    crop: jest.fn(),
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: jest.fn(async () => image),
  }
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

describe("cropJpeg", () => {
  const REGION = { x: 100, y: -200, width: 200, height: 328, rotation: Math.PI / 2 }
  const OUTPUT = { width: 200, height: 328, quality: 0.8 }

  it("converts the rotation to degrees", async () => {
    const { context } = mockManipulator()

    await imageEncoder.cropJpeg(SOURCE_URI, REGION, OUTPUT)

    expect(context.rotate).toHaveBeenCalledWith(90)
  })

  it("measures the region from the centre of the rotated image", async () => {
    const { context } = mockManipulator()

    await imageEncoder.cropJpeg(SOURCE_URI, REGION, OUTPUT)

    expect(context.crop).toHaveBeenCalledWith({
      originX: 500,
      originY: 456,
      width: 200,
      height: 328,
    })
  })

  it("keeps the rectangle inside a bounding box that was rounded down", async () => {
    const { context } = mockManipulator()
    const region = { ...REGION, x: 0.6, y: 0, width: 1000.6, height: 1641 }

    await imageEncoder.cropJpeg(SOURCE_URI, region, OUTPUT)

    expect(context.crop).toHaveBeenCalledWith({ originX: 0, originY: 0, width: 1000, height: 1640 })
  })
})

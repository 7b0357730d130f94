import { createFakeImageEncoder } from "@dev/fakes/createFakeImageEncoder"
import { createMemoryPhotoFileStorage } from "@dev/fakes/createMemoryPhotoFileStorage"
import { NOW } from "@test/factories"

import { importCardFace } from "./importPhoto"

const URI = "memory://card.jpg"
const REGION = { x: 0, y: 0, width: 1_000, height: 1_640, rotation: 0 }

function createServices(bytesPerPixel: number) {
  const imageEncoder = createFakeImageEncoder()
  imageEncoder.cropJpeg = async (_uri, _region, { width, height }) => ({
    bytes: new Uint8Array(Math.round(width * height * bytesPerPixel)),
    width,
    height,
  })
  const clock = { getNow: () => NOW, subscribe: () => () => {} }
  return { imageEncoder, photoFiles: createMemoryPhotoFileStorage(clock) }
}

it.each([
  [0.1, 440],
  [0.5, 340],
  [1, 220],
])("at %d bytes a pixel, fits 100 KB at a width of %i", async (bytesPerPixel, expectedWidth) => {
  const photo = await importCardFace(createServices(bytesPerPixel), URI, REGION)

  expect(photo.width).toBe(expectedWidth)
})

it("does not upscale a small region", async () => {
  const photo = await importCardFace(createServices(0.1), URI, { ...REGION, width: 100 })

  expect(photo).toMatchObject({ width: 100, height: 164 })
})

it("stores no file if no encoding fits", async () => {
  const services = createServices(2)

  await expect(importCardFace(services, URI, REGION)).rejects.toThrow("100000 bytes")

  expect(await services.photoFiles.listFiles()).toEqual([])
})

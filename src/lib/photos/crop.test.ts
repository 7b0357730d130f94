import { mapValues } from "es-toolkit/object/mapValues"

import { changeCropRegion, createCropRegion, type CropChange } from "./crop"

const IMAGE = { width: 2_400, height: 1_640 }
const REGION = { x: 0, y: 0, width: 200, height: 328, rotation: 0 }

function roundValues(region: object) {
  // Adding 0 turns -0 into 0.
  return mapValues(region, value => Math.round(value) + 0)
}

it("starts with the largest card shape in the centre", () => {
  expect(roundValues(createCropRegion(IMAGE))).toEqual({
    x: 0,
    y: 0,
    width: 1_000,
    height: 1_640,
    rotation: 0,
  })
})

it.each<[string, CropChange, object]>([
  ["moves against the image", { translation: { x: 1, y: -0.5 } }, { x: -200, y: 100 }],
  ["stops at the image's edges", { translation: { x: 99, y: -99 } }, { x: -1_100, y: 656 }],
  ["keeps the pivot fixed", { scale: 0.5, pivot: { x: 1, y: 0 } }, { x: -200, width: 400 }],
  ["limits zooming in", { scale: 99 }, { width: 100 }],
  ["limits zooming out", { scale: 0.01 }, { width: 1_000 }],
  ["fits a quarter-turned image", { scale: 0.01, rotation: Math.PI / 2 }, { width: 1_463 }],
  ["leaves no empty corner at 45 degrees", { scale: 0.01, rotation: Math.PI / 4 }, { width: 879 }],
])("%s", (_title, change, expected) => {
  expect(roundValues(changeCropRegion(REGION, change, IMAGE))).toMatchObject(expected)
})

it("keeps the same pixel in the centre when the image turns clockwise", () => {
  const region = changeCropRegion({ ...REGION, x: 500 }, { rotation: Math.PI / 2 }, IMAGE)

  expect(roundValues(region)).toMatchObject({ x: 0, y: 500 })
})

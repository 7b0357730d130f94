import { getZoomBounds, IDENTITY_TRANSFORM, panTransform, zoomTransform } from "./zoom"

const BOUNDS = getZoomBounds({ width: 1600, height: 1200 }, { width: 400, height: 800 })

it("keeps the focal point still while zooming", () => {
  expect(zoomTransform(IDENTITY_TRANSFORM, 2, { x: 300, y: 400 }, BOUNDS)).toEqual({
    x: -100,
    y: 0,
    scale: 2,
  })
})

it("limits the scale to 5", () => {
  expect(zoomTransform(IDENTITY_TRANSFORM, 9, { x: 200, y: 400 }, BOUNDS).scale).toBe(5)
})

it("centres the image when it is pinched back below its fitted size", () => {
  expect(zoomTransform({ x: 150, y: 40, scale: 3 }, 0.1, { x: 10, y: 10 }, BOUNDS)).toEqual({
    x: 0,
    y: 0,
    scale: 1,
  })
})

it("stops a pan at the image's edges", () => {
  expect(panTransform({ x: 0, y: 0, scale: 3 }, { x: 900, y: -900 }, BOUNDS)).toEqual({
    x: 400,
    y: -50,
    scale: 3,
  })
})

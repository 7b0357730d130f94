import { renderHook } from "@testing-library/react-native"

import { useZoomGesture } from "./useZoomGesture"

const SIZE = { width: 400, height: 800 }

it("runs pinch and pan together, and lets either cancel the double tap", async () => {
  const bounds = { viewport: SIZE, image: SIZE }

  const { result } = await renderHook(() =>
    useZoomGesture({ bounds, isZoomed: true, onZoomChange: jest.fn() }),
  )

  expect(result.current.gesture).toMatchObject({
    type: "RaceGesture",
    gestures: [
      {
        type: "SimultaneousGesture",
        gestures: [{ type: "PinchGestureHandler" }, { type: "PanGestureHandler" }],
      },
      { type: "TapGestureHandler" },
    ],
  })
})

import {
  usePanGesture,
  usePinchGesture,
  useRotationGesture,
  useSimultaneousGestures,
} from "react-native-gesture-handler"
import type { SharedValue } from "react-native-reanimated"

import type { CropRegion } from "@/lib/services"

import { changeCropRegion, type CropChange } from "./crop"
import type { Point, Size } from "./zoom"

/** In points. The frame is in the centre of the viewport. */
type CropLayout = { viewport: Size; frameWidth: number }

/** `x` and `y` are in points from the viewport's top left corner. */
function getPivot(x: number, y: number, { viewport, frameWidth }: CropLayout): Point {
  "worklet"
  return { x: (x - viewport.width / 2) / frameWidth, y: (y - viewport.height / 2) / frameWidth }
}

export function useCropGesture(
  region: SharedValue<CropRegion>,
  image: Size,
  layout: CropLayout,
): ReturnType<typeof useSimultaneousGestures> {
  const applyChange = (change: CropChange): void => {
    "worklet"
    region.set(changeCropRegion(region.get(), change, image))
  }

  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      applyChange({
        translation: { x: changeX / layout.frameWidth, y: changeY / layout.frameWidth },
      })
    },
  })
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      applyChange({ scale: scaleChange, pivot: getPivot(focalX, focalY, layout) })
    },
  })
  const rotation = useRotationGesture({
    onUpdate: ({ rotationChange, anchorX, anchorY }) => {
      applyChange({ rotation: rotationChange, pivot: getPivot(anchorX, anchorY, layout) })
    },
  })
  return useSimultaneousGestures(pan, pinch, rotation)
}

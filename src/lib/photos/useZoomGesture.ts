import type { ViewStyle } from "react-native"
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from "react-native-gesture-handler"
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"

import { IDENTITY_TRANSFORM, panTransform, zoomTransform, type ZoomBounds } from "./zoom"

const DOUBLE_TAP_SCALE = 2.5

type ZoomGestureOptions = {
  bounds: ZoomBounds
  isZoomed: boolean
  onZoomChange: (isZoomed: boolean) => void
}

type ZoomGesture = {
  gesture: ReturnType<typeof useCompetingGestures>
  style: AnimatedStyle<ViewStyle>
}

export function useZoomGesture({
  bounds,
  isZoomed,
  onZoomChange,
}: ZoomGestureOptions): ZoomGesture {
  const transform = useSharedValue(IDENTITY_TRANSFORM)

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      transform.set(zoomTransform(transform.get(), scaleChange, { x: focalX, y: focalY }, bounds))
    },
    onDeactivate: () => scheduleOnRN(onZoomChange, transform.get().scale > 1),
  })

  const pan = usePanGesture({
    // At scale 1 a drag belongs to the pager.
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      transform.set(panTransform(transform.get(), { x: changeX, y: changeY }, bounds))
    },
  })

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: ({ x, y }) => {
      const scale = isZoomed ? 1 : DOUBLE_TAP_SCALE
      transform.set(withTiming(zoomTransform(IDENTITY_TRANSFORM, scale, { x, y }, bounds)))
      scheduleOnRN(onZoomChange, !isZoomed)
    },
  })

  // A tap has no distance limit, and iOS counts each finger of a pinch as one, so an active pinch
  // or pan must cancel `doubleTap`.
  const gesture = useCompetingGestures(useSimultaneousGestures(pinch, pan), doubleTap)

  const style = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get()
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] }
  })

  return { gesture, style }
}

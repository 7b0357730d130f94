import { useEffect } from "react"
import { Pressable } from "react-native"
import { GestureDetector, usePanGesture } from "react-native-gesture-handler"
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"

import { getCardRadius } from "@/lib/cards/art/drawing/geometry"
import { snapCoordinate } from "@/lib/spreads/design"
import type { PositionGeometry } from "@/lib/spreads/geometry"
import type { CanvasViewport } from "@/lib/spreads/useCanvasViewport"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"

import { PositionNumber } from "../PositionMarks"

/** In points. Below the distance at which the scroll view takes a drag (8 on Android, 10 on iOS). */
const MIN_DRAG_DISTANCE = 4
const MOVE_CONFIG = { duration: 180 }

type DraggablePositionProps = {
  index: number
  geometry: PositionGeometry
  viewport: CanvasViewport
  isSelected: boolean
  accessibleName: string
  onSelect: (index: number) => void
  /** `x` and `y` are the new centre, in card widths. */
  onMove: (index: number, x: number, y: number) => void
}

export function DraggablePosition(props: DraggablePositionProps) {
  const { index, geometry, viewport, isSelected, accessibleName, onSelect, onMove } = props
  const { left, top, width, height } = geometry.box
  const { cardWidth } = viewport
  const corner = useSharedValue({ left, top })
  const style = useAnimatedStyle(() => ({ left: corner.get().left, top: corner.get().top }))

  // A viewport that is refitted after a drop can return the card to its previous `left` and `top`.
  useEffect(() => {
    corner.set(withTiming({ left, top }, MOVE_CONFIG))
  }, [corner, left, top, viewport.left, viewport.top])

  /** The grid point inside the viewport that is nearest to the centre after the translation. */
  const getCenter = (translationX: number, translationY: number) => {
    "worklet"
    const x = clamp((left + width / 2 + translationX) / cardWidth, 0, viewport.width)
    const y = clamp((top + height / 2 + translationY) / cardWidth, 0, viewport.height)
    return { x: snapCoordinate(viewport.left + x), y: snapCoordinate(viewport.top + y) }
  }

  const drag = usePanGesture({
    minDistance: MIN_DRAG_DISTANCE,
    onUpdate: ({ translationX, translationY }) => {
      const { x, y } = getCenter(translationX, translationY)
      corner.set({
        left: (x - viewport.left) * cardWidth - width / 2,
        top: (y - viewport.top) * cardWidth - height / 2,
      })
    },
    onDeactivate: ({ canceled, translationX, translationY }) => {
      const { x, y } = getCenter(translationX, translationY)
      // A tap that moves by MIN_DRAG_DISTANCE activates the gesture, which resets the translation.
      const isTap = Math.hypot(translationX, translationY) < MIN_DRAG_DISTANCE
      scheduleOnRN(onSelect, index)
      if (canceled || isTap) corner.set(withTiming({ left, top }, MOVE_CONFIG))
      else scheduleOnRN(onMove, index, x, y)
    },
  })

  return (
    <Animated.View style={[{ position: "absolute", width, height }, style]}>
      <GestureDetector gesture={drag}>
        <Pressable
          role="radio"
          aria-label={accessibleName}
          aria-checked={isSelected}
          onPress={() => onSelect(index)}
          className={mergeClassNames(
            "items-center justify-center active:bg-gold/30",
            isSelected
              ? "border-2 border-gold bg-gold/20"
              : "border border-dashed border-gold/70 bg-hero-edge/40",
          )}
          style={{ width, height, borderRadius: getCardRadius(geometry.cardWidth) }}
        >
          <PositionNumber number={index + 1} cardWidth={geometry.cardWidth} />
        </Pressable>
      </GestureDetector>
    </Animated.View>
  )
}

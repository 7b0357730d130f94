import type { ReactNode } from "react"
import { GestureDetector, usePanGesture } from "react-native-gesture-handler"

/** In points. A drag that drifts further vertically scrolls the list instead. */
const MAX_VERTICAL_DRIFT = 16
const MIN_SWIPE_DISTANCE = 24

type SwipeStepperProps = { onStep: (step: -1 | 1) => void; children: ReactNode }

/** A swipe to the left steps forward. */
export function SwipeStepper({ onStep, children }: SwipeStepperProps) {
  const gesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE],
    failOffsetY: [-MAX_VERTICAL_DRIFT, MAX_VERTICAL_DRIFT],
    onDeactivate: ({ canceled, translationX }) => {
      if (canceled || Math.abs(translationX) < MIN_SWIPE_DISTANCE) return
      onStep(translationX < 0 ? 1 : -1)
    },
  })

  return <GestureDetector gesture={gesture}>{children}</GestureDetector>
}

import { useEffect, type ReactNode } from "react"
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated"

const FLIP_CONFIG = { duration: 320, easing: Easing.out(Easing.cubic) }

type CardFlipProps = {
  children: ReactNode
}

/** Turns its child face up on mount. Change its `key` to flip again. */
export function CardFlip({ children }: CardFlipProps) {
  const angle = useSharedValue(useReducedMotion() ? 0 : 85)
  const flipStyle = useAnimatedStyle(() => ({
    transform: [{ perspective: 600 }, { rotateY: `${angle.get()}deg` }],
  }))

  useEffect(() => {
    angle.set(withTiming(0, FLIP_CONFIG))
  }, [angle])

  return <Animated.View style={flipStyle}>{children}</Animated.View>
}

import { Pressable, StyleSheet } from "react-native"
import Animated, { FadeIn } from "react-native-reanimated"

type BackdropProps = {
  onPress: () => void
}

/** Hidden from screen readers, which use the close button of the content above it. */
export function Backdrop({ onPress }: BackdropProps) {
  return (
    <Animated.View aria-hidden entering={FadeIn.duration(160)} style={StyleSheet.absoluteFill}>
      <Pressable tabIndex={-1} onPress={() => onPress()} className="flex-1 bg-scrim" />
    </Animated.View>
  )
}

import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from "@gorhom/bottom-sheet"
import { View } from "react-native"
import Animated, { useAnimatedStyle } from "react-native-reanimated"

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View className="pointer-events-none rounded-t-panel bg-surface" style={style} />
}

export function SheetHandle() {
  return (
    <View className="items-center pt-2.5 pb-1">
      <View className="h-1 w-10 rounded-full bg-outline opacity-50" />
    </View>
  )
}

export function SheetBackdrop({ animatedIndex, style }: BottomSheetBackdropProps) {
  // animatedIndex runs from -1 (closed) to 0 (open).
  const opacityStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }))

  return (
    <Animated.View style={[style, opacityStyle, { pointerEvents: "none" }]}>
      <View className="flex-1 bg-scrim" />
    </Animated.View>
  )
}

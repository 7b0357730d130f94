import { useBottomSheet, type BottomSheetBackdropProps } from "@gorhom/bottom-sheet"
import Animated, { useAnimatedStyle } from "react-native-reanimated"

import { Backdrop } from "./Backdrop"

export function SheetBackdrop({ animatedIndex, style }: BottomSheetBackdropProps) {
  const { close } = useBottomSheet()
  // animatedIndex runs from -1 (closed) to 0 (open).
  const opacityStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }))

  return (
    <Animated.View style={[style, opacityStyle]}>
      <Backdrop onPress={close} />
    </Animated.View>
  )
}

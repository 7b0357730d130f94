import type { BottomSheetBackgroundProps } from "@gorhom/bottom-sheet"
import { View } from "react-native"

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View className="pointer-events-none rounded-t-panel bg-surface" style={style} />
}

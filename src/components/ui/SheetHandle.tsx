import { View } from "react-native"

export function SheetHandle() {
  return (
    <View className="items-center pt-2.5 pb-1">
      <View className="h-1 w-10 rounded-full bg-outline opacity-50" />
    </View>
  )
}

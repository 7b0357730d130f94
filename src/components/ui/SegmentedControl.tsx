import { Pressable, View } from "react-native"
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated"

import { playSelectionHaptic } from "@/lib/theme/haptics"
import { SPRING_CONFIG } from "@/lib/theme/motion"

import { Text } from "./Text"

type SegmentedControlProps<Value> = {
  options: readonly { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
  "aria-label"?: string
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  "aria-label": accessibleName,
}: SegmentedControlProps<Value>) {
  const widthPercent = 100 / options.length
  const leftPercent = widthPercent * options.findIndex(option => option.value === value)
  const indicatorStyle = useAnimatedStyle(() => ({
    left: withSpring(`${leftPercent}%` as const, SPRING_CONFIG),
  }))

  function selectValue(nextValue: Value) {
    playSelectionHaptic()
    onChange(nextValue)
  }

  return (
    <View
      role="tablist"
      aria-label={accessibleName}
      className="flex-row rounded-control bg-surface-muted"
    >
      <Animated.View
        style={[
          { position: "absolute", top: 0, bottom: 0, width: `${widthPercent}%` },
          indicatorStyle,
        ]}
      >
        <View className="m-[3px] flex-1 rounded-[11px] bg-surface dark:bg-background" />
      </Animated.View>
      {options.map(option => (
        <Pressable
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => selectValue(option.value)}
          className="min-h-11 flex-1 justify-center p-2 active:opacity-60"
        >
          <Text
            variant="labelStrong"
            tone={option.value === value ? "default" : "muted"}
            className="text-center"
          >
            {option.label}
          </Text>
        </Pressable>
      ))}
    </View>
  )
}

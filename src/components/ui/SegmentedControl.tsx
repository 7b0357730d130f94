import { Pressable, View } from "react-native"
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated"

import { playSelectionHaptic } from "@/lib/theme/haptics"
import { useIsStacked } from "@/lib/theme/layout"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"
import { SPRING_CONFIG } from "@/lib/theme/motion"

import { Text } from "./Text"

/** In points, at font scale 1. */
const MIN_SEGMENT_WIDTH = 92
const INDICATOR_CLASSES = "m-[3px] rounded-[11px] bg-surface dark:bg-background"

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
  const isStacked = useIsStacked(MIN_SEGMENT_WIDTH * options.length)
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
      className={mergeClassNames("rounded-control bg-surface-muted", !isStacked && "flex-row")}
    >
      {!isStacked && (
        <Animated.View
          style={[
            { position: "absolute", top: 0, bottom: 0, width: `${widthPercent}%` },
            indicatorStyle,
          ]}
        >
          <View className={mergeClassNames("flex-1", INDICATOR_CLASSES)} />
        </Animated.View>
      )}
      {options.map(option => (
        <Pressable
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => selectValue(option.value)}
          className={mergeClassNames(
            "min-h-11 justify-center p-2 active:opacity-60",
            !isStacked && "flex-1",
          )}
        >
          {isStacked && option.value === value && (
            <View className={mergeClassNames("absolute inset-0", INDICATOR_CLASSES)} />
          )}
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

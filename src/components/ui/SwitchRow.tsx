import { Pressable, View } from "react-native"
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated"

import { playSelectionHaptic } from "@/lib/theme/haptics"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"
import { SPRING_CONFIG } from "@/lib/theme/motion"

import { ListRowContent, type ListRowContentProps } from "./ListRowContent"

/** In points: the track's inner width minus the thumb's width. */
const THUMB_OFFSET = 20

type SwitchRowProps = Pick<ListRowContentProps, "label" | "icon" | "description"> & {
  isChecked: boolean
  onChange: (isChecked: boolean) => void
  isDisabled?: boolean
}

/** The whole row is the touch target, since a switch alone is under 44 points high. */
export function SwitchRow({
  isChecked,
  onChange,
  isDisabled = false,
  ...contentProps
}: SwitchRowProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isChecked ? THUMB_OFFSET : 0, SPRING_CONFIG) }],
  }))

  function toggleValue() {
    playSelectionHaptic()
    onChange(!isChecked)
  }

  return (
    <Pressable
      role="switch"
      aria-label={contentProps.label}
      aria-checked={isChecked}
      accessibilityHint={contentProps.description}
      disabled={isDisabled}
      onPress={toggleValue}
      className={isDisabled ? "opacity-45" : "active:bg-surface-muted"}
    >
      <ListRowContent {...contentProps}>
        <View
          className={mergeClassNames(
            "w-12.5 flex-row rounded-full p-0.5",
            isChecked ? "bg-primary" : "bg-outline",
          )}
        >
          <Animated.View style={thumbStyle}>
            <View className="size-6.5 rounded-full bg-switch-thumb shadow-sm shadow-shadow" />
          </Animated.View>
        </View>
      </ListRowContent>
    </Pressable>
  )
}

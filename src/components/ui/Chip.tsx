import type { LucideIconData } from "@lucide/icons"
import { Pressable, View } from "react-native"

import { useScaledWidth } from "@/lib/theme/layout"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"

import { InlineIcon } from "./Icon"
import { Text } from "./Text"

/** In points, at font scale 1. */
const MAX_WIDTH = 280

type ChipProps = {
  label: string
  onPress: () => void
  icon?: LucideIconData
  trailingIcon?: LucideIconData
  /** "radio" and "checkbox" announce `isSelected`. A button's label has to state its value. */
  role?: "button" | "radio" | "checkbox"
  isSelected?: boolean
  isDisabled?: boolean
  "aria-label"?: string
}

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  role = "button",
  isSelected = false,
  isDisabled = false,
  "aria-label": accessibleName = label,
}: ChipProps) {
  const tone = isSelected ? "onPrimary" : "default"
  const maxWidth = useScaledWidth(MAX_WIDTH)

  return (
    <Pressable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === "button" ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={mergeClassNames(
        "min-h-11 shrink justify-center py-[3px]",
        isDisabled ? "opacity-45" : "active:opacity-70",
      )}
      style={{ maxWidth }}
    >
      <View
        className={mergeClassNames(
          "min-h-9.5 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1",
          isSelected ? "border-primary bg-primary" : "border-border bg-surface",
        )}
      >
        {icon && <InlineIcon icon={icon} tone={tone} size={16} />}
        <Text variant="label" tone={tone} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {trailingIcon && <InlineIcon icon={trailingIcon} tone={tone} size={16} />}
      </View>
    </Pressable>
  )
}

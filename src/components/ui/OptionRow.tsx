import type { LucideIconData } from "@lucide/icons"
import type { ReactNode } from "react"
import { Pressable, View } from "react-native"

import { Check } from "@/lib/theme/icons"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"

import { InlineIcon } from "./Icon"
import { Text } from "./Text"

type OptionRowProps = {
  label: string
  description?: string
  icon?: LucideIconData
  image?: ReactNode
  isSelected: boolean
  onPress: () => void
}

export function OptionRow({
  label,
  description,
  icon,
  image,
  isSelected,
  onPress,
}: OptionRowProps) {
  return (
    <Pressable
      role="radio"
      aria-label={[label, description].filter(Boolean).join(", ")}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={mergeClassNames(
        "min-h-13 flex-row items-center gap-3 rounded-control px-3 py-2.5 active:opacity-60",
        isSelected && "bg-surface-muted",
      )}
    >
      {image}
      {icon && <InlineIcon icon={icon} tone="accent" />}
      <View className="flex-1">
        <Text>{label}</Text>
        {description !== undefined && (
          <Text variant="bodySmall" tone="muted">
            {description}
          </Text>
        )}
      </View>
      {isSelected && <InlineIcon icon={Check} tone="accent" />}
    </Pressable>
  )
}

import { View } from "react-native"

import { Text } from "@/components/ui/Text"
import { useColorToken } from "@/lib/theme/colorTokens"
import type { ColorToken } from "@/lib/theme/tokens"

/** `fraction` and `markerFraction` are parts of the row's width, from 0 to 1. */
type BarRowProps = {
  label: string
  valueLabel: string
  fraction: number
  markerFraction?: number
  color?: ColorToken
  "aria-label"?: string
}

export function BarRow({
  label,
  valueLabel,
  fraction,
  markerFraction,
  color = "accent",
  "aria-label": accessibleName,
}: BarRowProps) {
  const backgroundColor = useColorToken(color)

  return (
    <View
      accessible
      role="img"
      aria-label={accessibleName ?? `${label}, ${valueLabel}`}
      className="gap-1.5"
    >
      <View className="flex-row justify-between gap-3">
        <Text variant="label" className="flex-1">
          {label}
        </Text>
        <Text variant="label" tone="muted">
          {valueLabel}
        </Text>
      </View>
      <View className="h-2 rounded-full bg-surface-muted">
        <View
          className="h-2 rounded-full"
          style={{ width: `${fraction * 100}%`, backgroundColor }}
        />
        {markerFraction !== undefined && (
          <View
            className="absolute -top-[3px] -ml-px h-3.5 w-0.5 rounded-full bg-foreground"
            style={{ left: `${markerFraction * 100}%` }}
          />
        )}
      </View>
    </View>
  )
}

import { View } from "react-native"

import { useColorToken } from "@/lib/theme/colorTokens"
import type { ColorToken } from "@/lib/theme/tokens"

type ProgressBarProps = {
  /** From 0 to 1. */
  progress: number
  label: string
  color?: ColorToken
}

export function ProgressBar({ progress, label, color = "accent" }: ProgressBarProps) {
  const backgroundColor = useColorToken(color)
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100)

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 w-full overflow-hidden rounded-full bg-border"
    >
      <View className="h-full rounded-full" style={{ width: `${percent}%`, backgroundColor }} />
    </View>
  )
}

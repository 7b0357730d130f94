import type { LucideIconData } from "@lucide/icons"
import { View } from "react-native"

import { mergeClassNames } from "@/lib/theme/mergeClassNames"

import { InlineIcon } from "./Icon"
import { Text } from "./Text"

const TONE_CLASSES = {
  accent: "bg-surface-muted",
  muted: "bg-surface-muted",
  danger: "bg-danger-muted",
}

type TagProps = {
  label: string
  icon?: LucideIconData
  tone?: keyof typeof TONE_CLASSES
  className?: string
}

export function Tag({ label, icon, tone = "accent", className }: TagProps) {
  return (
    <View
      className={mergeClassNames(
        "max-w-full flex-row items-center gap-1 rounded-[10px] px-2 py-[3px]",
        TONE_CLASSES[tone],
        className,
      )}
    >
      {icon && <InlineIcon icon={icon} tone={tone} size={13} />}
      <Text variant="caption" tone={tone} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  )
}

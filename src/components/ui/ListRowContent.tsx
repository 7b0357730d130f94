import type { LucideIconData } from "@lucide/icons"
import type { ReactNode } from "react"
import { View } from "react-native"

import { InlineIcon } from "./Icon"
import { Text } from "./Text"

export type ListRowContentProps = {
  label: string
  icon?: LucideIconData
  description?: string
  value?: string
  tone?: "default" | "danger"
  /** Shown at the end of the row. */
  children?: ReactNode
}

export function ListRowContent({
  label,
  icon,
  description,
  value,
  tone = "default",
  children,
}: ListRowContentProps) {
  return (
    <View className="flex-row items-center gap-3 pl-4">
      {icon && <InlineIcon icon={icon} tone={tone === "danger" ? "danger" : "accent"} />}
      <View className="min-h-13.5 flex-1 flex-row items-center gap-2 border-t border-border py-2.5 pr-4">
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text tone={tone} className="shrink">
              {label}
            </Text>
            {value !== undefined && (
              <Text tone="muted" className="shrink">
                {value}
              </Text>
            )}
          </View>
          {description !== undefined && (
            <Text variant="bodySmall" tone="muted">
              {description}
            </Text>
          )}
        </View>
        {children}
      </View>
    </View>
  )
}

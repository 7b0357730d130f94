import type { ReactNode } from "react"
import { View } from "react-native"

import { Surface } from "./Surface"
import { Text } from "./Text"

type ListSectionProps = {
  title?: string
  footer?: string
  children: ReactNode
}

export function ListSection({ title, footer, children }: ListSectionProps) {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Text variant="caption" tone="muted" isHeading className="px-1">
          {title}
        </Text>
      )}
      <Surface className="overflow-hidden p-0">
        {/* Every row draws a divider at its top edge. The negative margin clips the first one. */}
        <View className="-mt-px">{children}</View>
      </Surface>
      {footer !== undefined && (
        <Text variant="caption" tone="muted" className="px-1 font-body">
          {footer}
        </Text>
      )}
    </View>
  )
}

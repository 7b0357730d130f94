import type { ReactNode } from "react"
import { View } from "react-native"

import { Text } from "@/components/ui/Text"

type FieldGroupProps = { label?: string; hint?: string; children: ReactNode }

export function FieldGroup({ label, hint, children }: FieldGroupProps) {
  return (
    <View className="gap-1.5">
      {label !== undefined && (
        <Text variant="caption" tone="muted">
          {label}
        </Text>
      )}
      {children}
      {hint !== undefined && (
        <Text variant="caption" tone="muted" className="font-body">
          {hint}
        </Text>
      )}
    </View>
  )
}

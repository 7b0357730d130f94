import type { ReactNode } from "react"
import { View } from "react-native"

import { Text } from "./Text"

type TabHeaderProps = {
  title: string
  actions?: ReactNode
}

export function TabHeader({ title, actions }: TabHeaderProps) {
  return (
    <View className="min-h-17 flex-row items-center gap-2 py-3">
      <Text variant="display" isHeading className="flex-1">
        {title}
      </Text>
      {actions}
    </View>
  )
}

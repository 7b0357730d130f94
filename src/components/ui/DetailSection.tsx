import type { ReactNode } from "react"
import { View } from "react-native"

import { Text } from "./Text"

type DetailSectionProps = { title: string; children: ReactNode }

export function DetailSection({ title, children }: DetailSectionProps) {
  return (
    <View className="gap-2 pt-1.5">
      <Text variant="heading" isHeading>
        {title}
      </Text>
      {children}
    </View>
  )
}

import History from "lucide-react-native/icons/history"
import type { ReactNode } from "react"
import { View } from "react-native"

import { ReadingList } from "@/components/readings/ReadingList"
import { Medallion } from "@/components/ui/Medallion"
import { Text } from "@/components/ui/Text"
import type { Reading } from "@/lib/readings/schema"

type PromptPanelProps = { overline: string; title: string; reading: Reading; children?: ReactNode }

export function PromptPanel({ overline, title, reading, children }: PromptPanelProps) {
  return (
    <View className="gap-2 rounded-panel bg-surface-muted p-2">
      <View className="flex-row items-center gap-3 p-1.5">
        <Medallion icon={History} hue="violet" size={40} />
        <View className="flex-1">
          <Text variant="overline" tone="accent">
            {overline}
          </Text>
          <Text variant="heading" isHeading>
            {title}
          </Text>
        </View>
      </View>
      <ReadingList readings={[reading]} />
      {children}
    </View>
  )
}

import type { ReactNode } from "react"
import { View } from "react-native"

import { IconBadge } from "@/components/ui/IconBadge"
import { Text } from "@/components/ui/Text"
import type { Reading } from "@/lib/records/types"
import { History } from "@/lib/theme/icons"

import { ReadingList } from "../ReadingList"

type PromptPanelProps = { overline: string; title: string; reading: Reading; children?: ReactNode }

export function PromptPanel({ overline, title, reading, children }: PromptPanelProps) {
  return (
    <View className="gap-2 rounded-panel bg-surface-muted p-2">
      <View className="flex-row items-center gap-3 p-1.5">
        <IconBadge icon={History} hue="violet" size={40} />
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

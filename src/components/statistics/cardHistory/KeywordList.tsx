import { View } from "react-native"

import { Tag } from "@/components/ui/Tag"
import { Text } from "@/components/ui/Text"

type KeywordListProps = { label: string; keywords: string[] }

export function KeywordList({ label, keywords }: KeywordListProps) {
  if (keywords.length === 0) return null

  return (
    <View className="gap-1.5">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <View className="flex-row flex-wrap gap-1.5">
        {keywords.map(keyword => (
          <Tag key={keyword} label={keyword} />
        ))}
      </View>
    </View>
  )
}

import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Chip } from "@/components/ui/Chip"
import { Text } from "@/components/ui/Text"

type LabelSuggestionsProps = { labels: string[]; onSelect: (label: string) => void }

export function LabelSuggestions({ labels, onSelect }: LabelSuggestionsProps) {
  const { t } = useTranslation()

  if (labels.length === 0) return null

  return (
    <View className="gap-1">
      <Text variant="caption" tone="muted" isHeading>
        {t("reading.tags.suggestions")}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">
        {labels.map(label => (
          <Chip key={label} label={label} onPress={() => onSelect(label)} />
        ))}
      </View>
    </View>
  )
}

import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { Text } from "@/components/ui/Text"
import { Plus } from "@/lib/theme/icons"

type NoReadingsPanelProps = { message: string; onCreateReading?: () => void }

export function NoReadingsPanel({ message, onCreateReading }: NoReadingsPanelProps) {
  const { t } = useTranslation()

  return (
    <View className="items-center gap-3 rounded-surface border border-dashed border-outline p-5">
      <Text tone="muted" className="text-center">
        {message}
      </Text>
      {onCreateReading && (
        <Button size="compact" icon={Plus} label={t("reading.new")} onPress={onCreateReading} />
      )}
    </View>
  )
}

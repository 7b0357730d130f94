import { useNavigation } from "@react-navigation/native"
import History from "lucide-react-native/icons/history"
import PencilLine from "lucide-react-native/icons/pencil-line"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Chip } from "@/components/ui/Chip"
import { IconBadge } from "@/components/ui/IconBadge"
import { Text } from "@/components/ui/Text"
import type { Reading } from "@/lib/records/types"
import { useDateFormatter } from "@/lib/time/useDateFormatter"

type OutcomeSectionProps = { reading: Reading }

export function OutcomeSection({ reading }: OutcomeSectionProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatRelativeDate } = useDateFormatter()
  const { outcome, followUpDate } = reading.content
  const hint = followUpDate
    ? t("editor.followUp.scheduled", { date: formatRelativeDate(followUpDate) })
    : t("followUp.hint")

  return (
    <View className="mt-1.5 gap-2.5 rounded-panel bg-surface-muted px-4 pt-4 pb-3">
      <View className="flex-row items-center gap-2.5">
        <IconBadge icon={History} hue="violet" size={32} />
        <Text variant="heading" isHeading className="flex-1">
          {t("editor.outcome")}
        </Text>
      </View>
      {outcome ? <Text selectable>{outcome}</Text> : <Text tone="muted">{hint}</Text>}
      <View className="flex-row">
        <Chip
          icon={PencilLine}
          label={outcome ? t("followUp.revise") : t("followUp.write")}
          onPress={() =>
            navigation.navigate("ReadingEditor", { readingId: reading.id, isOutcomeOnly: true })
          }
        />
      </View>
    </View>
  )
}

import { useNavigation } from "@react-navigation/native"
import PencilLine from "lucide-react-native/icons/pencil-line"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { DetailSection } from "@/components/readings/DetailSection"
import { Chip } from "@/components/ui/Chip"
import { Text } from "@/components/ui/Text"
import type { Reading } from "@/lib/readings/schema"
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
    <DetailSection title={t("editor.outcome")}>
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
    </DetailSection>
  )
}

import { useNavigation } from "@react-navigation/native"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Chip } from "@/components/ui/Chip"
import { IconBadge } from "@/components/ui/IconBadge"
import { Text } from "@/components/ui/Text"
import { useDormancyDate } from "@/lib/readings/queries"
import { getPendingFollowUpDate } from "@/lib/records/outcomeNotes"
import type { Reading } from "@/lib/records/types"
import { CalendarDays, History, PencilLine } from "@/lib/theme/icons"
import { useDateFormatter } from "@/lib/time/useDateFormatter"

import { OutcomeNoteList } from "./OutcomeNoteList"
import { RescheduleSheet } from "./RescheduleSheet"

type OutcomeSectionProps = { reading: Reading }

export function OutcomeSection({ reading }: OutcomeSectionProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatDate, formatRelativeDate } = useDateFormatter()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { outcome, occurredAt } = reading.content
  const dormancyDate = useDormancyDate(occurredAt)
  const followUpDate = getPendingFollowUpDate(reading)
  const scheduleLabel = followUpDate
    ? t("editor.followUp.scheduled", { date: formatRelativeDate(followUpDate) })
    : t(outcome ? "followUp.scheduleAgain" : "followUp.schedule")

  return (
    <View className="mt-1.5 gap-2.5 rounded-panel bg-surface-muted px-4 pt-4 pb-3">
      <View className="flex-row items-center gap-2.5">
        <IconBadge icon={History} hue="violet" size={32} />
        <Text variant="heading" isHeading className="flex-1">
          {t("editor.outcome")}
        </Text>
      </View>
      {outcome ? (
        <OutcomeNoteList outcome={outcome} />
      ) : (
        <Text tone="muted">{t("followUp.hint")}</Text>
      )}
      <View className="flex-row flex-wrap gap-x-2">
        <Chip
          icon={PencilLine}
          label={outcome ? t("followUp.revise") : t("followUp.write")}
          onPress={() =>
            navigation.navigate("ReadingEditor", { readingId: reading.id, isOutcomeOnly: true })
          }
        />
        <Chip icon={CalendarDays} label={scheduleLabel} onPress={() => setIsSheetOpen(true)} />
      </View>
      {followUpDate !== null && dormancyDate !== null && followUpDate >= dormancyDate && (
        <Text variant="bodySmall" tone="muted">
          {t("followUp.dormant.body", { date: formatDate(dormancyDate, "weekdayDayMonth") })}
        </Text>
      )}
      <RescheduleSheet
        reading={reading}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  )
}

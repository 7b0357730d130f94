import { useTranslation } from "react-i18next"

import { HeroPanel } from "@/components/ui/HeroPanel"
import { Text } from "@/components/ui/Text"
import { findEmptyReason, type ImportPreview } from "@/lib/dataTransfer/spreadsheet/preview"
import { getRecordedTime } from "@/lib/time/localTime"
import { useDateFormatter } from "@/lib/time/useDateFormatter"

type ImportSummaryProps = { fileName: string; preview: ImportPreview }

export function ImportSummary({ fileName, preview }: ImportSummaryProps) {
  const { t } = useTranslation()
  const { formatDate } = useDateFormatter()
  const { readings, skippedRows } = preview
  const emptyReason = findEmptyReason(preview)

  function formatPeriod() {
    const oldestReading = readings.reduce((first, second) =>
      second.occurredAt < first.occurredAt ? second : first,
    )
    const newestReading = readings.reduce((first, second) =>
      second.occurredAt > first.occurredAt ? second : first,
    )
    const dates = [oldestReading, newestReading].map(reading =>
      formatDate(getRecordedTime(reading), "shortDayMonthYear"),
    )
    return [...new Set(dates)].join(" – ")
  }

  return (
    <HeroPanel aria-live="polite" className="gap-0.5">
      <Text variant="caption" tone="gold" numberOfLines={1} ellipsizeMode="middle">
        {fileName}
      </Text>
      <Text variant="title" tone="onHero" isHeading>
        {emptyReason
          ? t(`importing.emptyReasons.${emptyReason}.title`)
          : t("importing.readingCount", { count: readings.length })}
      </Text>
      <Text variant="bodySmall" tone="onHeroMuted">
        {emptyReason ? t(`importing.emptyReasons.${emptyReason}.body`) : formatPeriod()}
      </Text>
      {!emptyReason && skippedRows.length > 0 && (
        <Text variant="bodySmall" tone="onHeroMuted">
          {t("importing.skippedCount", { count: skippedRows.length })}
        </Text>
      )}
    </HeroPanel>
  )
}

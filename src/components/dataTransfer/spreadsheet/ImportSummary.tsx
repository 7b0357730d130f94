import { maxBy } from "es-toolkit/array/maxBy"
import { minBy } from "es-toolkit/array/minBy"
import { uniq } from "es-toolkit/array/uniq"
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
  const { readings, updates, skippedRows } = preview
  const emptyReason = findEmptyReason(preview)
  const updateLabel = t("importing.updates.count", { count: updates.length })
  const countKey = updates.length > 0 ? "importing.updates.newCount" : "importing.readingCount"
  const title = readings.length > 0 ? t(countKey, { count: readings.length }) : updateLabel

  function formatPeriod() {
    const dates = [minBy, maxBy].flatMap(findReading => {
      const reading = findReading([...readings, ...updates], row => Date.parse(row.occurredAt))
      return reading ? formatDate(getRecordedTime(reading), "shortDayMonthYear") : []
    })
    return uniq(dates).join(" – ")
  }

  return (
    <HeroPanel aria-live="polite" className="gap-0.5">
      <Text variant="caption" tone="gold" numberOfLines={1} ellipsizeMode="middle">
        {fileName}
      </Text>
      <Text variant="title" tone="onHero" isHeading>
        {emptyReason ? t(`importing.emptyReasons.${emptyReason}.title`) : title}
      </Text>
      <Text variant="bodySmall" tone="onHeroMuted">
        {emptyReason ? t(`importing.emptyReasons.${emptyReason}.body`) : formatPeriod()}
      </Text>
      {readings.length > 0 && updates.length > 0 && (
        <Text variant="bodySmall" tone="onHeroMuted">
          {updateLabel}
        </Text>
      )}
      {!emptyReason && skippedRows.length > 0 && (
        <Text variant="bodySmall" tone="onHeroMuted">
          {t("importing.skippedCount", { count: skippedRows.length })}
        </Text>
      )}
    </HeroPanel>
  )
}

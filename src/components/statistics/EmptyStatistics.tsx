import { useTranslation } from "react-i18next"

import { ReadingsEmptyState } from "@/components/readings/ReadingsEmptyState"

type EmptyStatisticsProps = { missingReadingCount: number }

export function EmptyStatistics({ missingReadingCount }: EmptyStatisticsProps) {
  const { t } = useTranslation()

  return (
    <ReadingsEmptyState
      title={t("statistics.empty.title")}
      body={t("statistics.empty.body", { count: missingReadingCount })}
      actionLabel={t("reading.new")}
    />
  )
}

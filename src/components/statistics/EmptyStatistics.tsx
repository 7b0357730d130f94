import { useTranslation } from "react-i18next"

import { ReadingsEmptyState } from "@/components/readings/ReadingsEmptyState"
import { EmptyState } from "@/components/ui/EmptyState"
import { ErrorState } from "@/components/ui/ErrorState"
import { useUsedLabels } from "@/lib/readings/queries"
import { useStatistics } from "@/lib/statistics/queries"
import { type StatisticsFilters, MIN_READING_COUNT } from "@/lib/statistics/types"
import { Hourglass } from "@/lib/theme/icons"

type EmptyStatisticsProps = {
  filters: Omit<StatisticsFilters, "range">
  onSelectAllTime: () => void
}

/** For a range with too few readings. Offers the unbounded range if that has enough. */
export function EmptyStatistics({ filters, onSelectAllTime }: EmptyStatisticsProps) {
  const { t } = useTranslation()
  const { data, isPending, isError, refetch } = useStatistics({ ...filters, range: "allTime" })
  const { querents = [] } = useUsedLabels().data ?? {}

  if (isPending) return null
  if (isError) return <ErrorState onRetry={refetch} />

  if (data.readingCount >= MIN_READING_COUNT) {
    return (
      <EmptyState
        icon={Hourglass}
        title={t("statistics.sparseRange.title")}
        body={t("statistics.sparseRange.body")}
        action={{ label: t("statistics.sparseRange.action"), onPress: onSelectAllTime }}
        className="gap-4 py-0"
      />
    )
  }

  const body = t("statistics.empty.body", { count: MIN_READING_COUNT - data.readingCount })
  const areQuerentsOmitted = filters.querent === null && querents.length > 0

  return (
    <ReadingsEmptyState
      title={t("statistics.empty.title")}
      body={areQuerentsOmitted ? `${body} ${t("reading.querent.body")}` : body}
      actionLabel={t("reading.new")}
    />
  )
}

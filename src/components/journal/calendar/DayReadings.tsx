import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { NoReadingsPanel } from "@/components/readings/NoReadingsPanel"
import { ReadingList } from "@/components/readings/ReadingList"
import { Button } from "@/components/ui/Button"
import { ErrorState } from "@/components/ui/ErrorState"
import { useDayReadings } from "@/lib/journal/calendar/queries"

type DayReadingsProps = { date: string; isFuture: boolean; onCreateReading: () => void }

export function DayReadings({ date, isFuture, onCreateReading }: DayReadingsProps) {
  const { t } = useTranslation()
  const { data, isError, hasNextPage, fetchNextPage, refetch } = useDayReadings(date)

  if (isError) return <ErrorState onRetry={refetch} />
  if (!data) return null

  if (data.readings.length === 0) {
    return (
      <NoReadingsPanel
        message={t(isFuture ? "calendar.futureDay" : "calendar.emptyDay")}
        onCreateReading={isFuture ? undefined : onCreateReading}
      />
    )
  }

  return (
    <View className="gap-2">
      <ReadingList readings={data.readings} isSingleDay />
      {hasNextPage && (
        <Button
          variant="ghost"
          label={t("calendar.showMore")}
          onPress={() => fetchNextPage({ cancelRefetch: false })}
        />
      )}
    </View>
  )
}

import { DailyMessagePanel } from "@/components/home/DailyMessagePanel"
import { EmptyHome } from "@/components/home/EmptyHome"
import { HomeHeader } from "@/components/home/HomeHeader"
import { LatestReadings } from "@/components/home/LatestReadings"
import { NewReadingAction } from "@/components/home/NewReadingAction"
import { ErrorState } from "@/components/ui/ErrorState"
import { Screen } from "@/components/ui/Screen"
import { ScrollScreen } from "@/components/ui/ScrollScreen"
import { useLatestReadings } from "@/lib/readings/queries"

export function HomeScreen() {
  const { data, isPending, isError, refetch } = useLatestReadings()

  if (isPending) return <Screen />

  if (isError) {
    return (
      <ScrollScreen>
        <HomeHeader isJournalEmpty={false} />
        <ErrorState onRetry={refetch} />
      </ScrollScreen>
    )
  }

  const { readings, isJournalEmpty } = data

  return (
    <ScrollScreen>
      <HomeHeader isJournalEmpty={isJournalEmpty} />
      <DailyMessagePanel />
      {readings.length === 0 ? (
        <EmptyHome isJournalEmpty={isJournalEmpty} />
      ) : (
        <>
          <NewReadingAction />
          <LatestReadings readings={readings} />
        </>
      )}
    </ScrollScreen>
  )
}

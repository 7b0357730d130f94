import { HomePrompt } from "@/components/followUp/HomePrompt"
import { DailyMessagePanel } from "@/components/home/DailyMessagePanel"
import { EmptyHome } from "@/components/home/EmptyHome"
import { HomeHeader } from "@/components/home/HomeHeader"
import { LatestReadings } from "@/components/home/LatestReadings"
import { NewReadingAction } from "@/components/home/NewReadingAction"
import { HomeSyncNotice } from "@/components/sync/HomeSyncNotice"
import { useSyncRefreshControl } from "@/components/sync/useSyncRefreshControl"
import { ErrorState } from "@/components/ui/ErrorState"
import { Screen } from "@/components/ui/Screen"
import { ScrollScreen } from "@/components/ui/ScrollScreen"
import { useLatestReadings } from "@/lib/readings/queries"

export function HomeScreen() {
  const { data, isPending, isError, refetch } = useLatestReadings()
  const refreshControl = useSyncRefreshControl()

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
    <ScrollScreen refreshControl={refreshControl}>
      <HomeHeader isJournalEmpty={isJournalEmpty} />
      <DailyMessagePanel />
      {readings.length === 0 ? (
        <>
          <HomeSyncNotice />
          <EmptyHome isJournalEmpty={isJournalEmpty} />
        </>
      ) : (
        <>
          <NewReadingAction />
          <HomeSyncNotice />
          <HomePrompt />
          <LatestReadings readings={readings} />
        </>
      )}
    </ScrollScreen>
  )
}

import { useScrollToTop } from "@react-navigation/native"
import { useRef } from "react"

import { HomeSyncNotice } from "@/components/account/HomeSyncNotice"
import { SignInOffer } from "@/components/account/SignInOffer"
import { DailyMessagePanel } from "@/components/home/DailyMessagePanel"
import { DraftList } from "@/components/home/DraftList"
import { EmptyHome } from "@/components/home/EmptyHome"
import { HomeHeader } from "@/components/home/HomeHeader"
import { LatestReadings } from "@/components/home/LatestReadings"
import { NewReadingAction } from "@/components/home/NewReadingAction"
import { HomePrompt } from "@/components/readings/followUp/HomePrompt"
import { useSyncRefreshControl } from "@/components/records/useSyncRefreshControl"
import { MoonSpreadOffer } from "@/components/spreads/MoonSpreadOffer"
import { ErrorState } from "@/components/ui/ErrorState"
import { LazyScrollScreen, type LazyScrollRef } from "@/components/ui/LazyScrollScreen"
import { Screen } from "@/components/ui/Screen"
import { useLatestReadings } from "@/lib/readings/queries"

export function HomeScreen() {
  const { data, isPending, isError, refetch } = useLatestReadings()
  const refreshControl = useSyncRefreshControl()
  const scrollRef = useRef<LazyScrollRef>(null)
  useScrollToTop(scrollRef)

  if (isPending) return <Screen />

  if (isError) {
    return (
      <LazyScrollScreen>
        <HomeHeader isJournalEmpty={false} />
        <ErrorState onRetry={refetch} />
      </LazyScrollScreen>
    )
  }

  const { readings, isJournalEmpty } = data

  return (
    <LazyScrollScreen scrollRef={scrollRef} refreshControl={refreshControl}>
      <HomeHeader isJournalEmpty={isJournalEmpty} />
      <DailyMessagePanel />
      {readings.length === 0 ? (
        <>
          <DraftList />
          <HomeSyncNotice />
          <MoonSpreadOffer latestReadings={readings} />
          <EmptyHome isJournalEmpty={isJournalEmpty} />
        </>
      ) : (
        <>
          <NewReadingAction />
          <DraftList />
          <HomeSyncNotice />
          <MoonSpreadOffer latestReadings={readings} />
          <HomePrompt />
          <SignInOffer />
          <LatestReadings readings={readings} />
        </>
      )}
    </LazyScrollScreen>
  )
}

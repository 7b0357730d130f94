import { useScrollToTop } from "@react-navigation/native"
import { useRef } from "react"
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller"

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
import { Screen } from "@/components/ui/Screen"
import { ScrollScreen } from "@/components/ui/ScrollScreen"
import { useLatestReadings } from "@/lib/readings/queries"

export function HomeScreen() {
  const { data, isPending, isError, refetch } = useLatestReadings()
  const refreshControl = useSyncRefreshControl()
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null)
  useScrollToTop(scrollRef)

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
    <ScrollScreen scrollRef={scrollRef} refreshControl={refreshControl}>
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
    </ScrollScreen>
  )
}

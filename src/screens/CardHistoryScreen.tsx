import { useTranslation } from "react-i18next"

import { NoReadingsPanel } from "@/components/readings/NoReadingsPanel"
import { PagedReadingList } from "@/components/readings/PagedReadingList"
import { CardHistoryHeader } from "@/components/statistics/cardHistory/CardHistoryHeader"
import { ErrorState } from "@/components/ui/ErrorState"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollScreen } from "@/components/ui/ScrollScreen"
import { resolveCard } from "@/lib/records/collection"
import { useCollection } from "@/lib/records/context"
import { useCardHistory, useCardReadings } from "@/lib/statistics/queries"
import type { RootScreenProps } from "@/navigation/routes"

export function CardHistoryScreen({ navigation, route }: RootScreenProps<"CardHistory">) {
  const { t } = useTranslation()
  const card = resolveCard(useCollection(), route.params)
  const { data: history, isSuccess, isError, refetch } = useCardHistory(route.params)
  const readingsQuery = useCardReadings(route.params)
  const header = <ScreenHeader onBack={navigation.goBack} />

  if (isError) {
    return (
      <ScrollScreen header={header}>
        <ErrorState onRetry={() => Promise.all([refetch(), readingsQuery.refetch()])} />
      </ScrollScreen>
    )
  }

  return (
    <Screen header={header} isPadded={false}>
      {isSuccess && (
        <PagedReadingList
          query={readingsQuery}
          header={<CardHistoryHeader card={card} history={history} />}
          emptyState={
            <NoReadingsPanel
              message={t("statistics.history.empty")}
              onCreateReading={() => navigation.navigate("ReadingEditor")}
            />
          }
        />
      )}
    </Screen>
  )
}

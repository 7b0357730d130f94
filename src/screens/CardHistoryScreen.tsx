import { useTranslation } from "react-i18next"

import { CardMenu } from "@/components/decks/cards/CardMenu"
import { PlaceholderPanel } from "@/components/decks/PlaceholderPanel"
import { PagedReadingList } from "@/components/readings/PagedReadingList"
import { CardHistoryHeader } from "@/components/statistics/cardHistory/CardHistoryHeader"
import { ErrorState } from "@/components/ui/ErrorState"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollScreen } from "@/components/ui/ScrollScreen"
import { useDisplayedCard, useCardEntries } from "@/lib/decks/cards/queries"
import { useCardHistory, useCardReadings } from "@/lib/statistics/queries"
import type { RootScreenProps } from "@/navigation/routes"

export function CardHistoryScreen({ navigation, route }: RootScreenProps<"CardHistory">) {
  const { t } = useTranslation()
  const card = useDisplayedCard(route.params)
  const historyQuery = useCardHistory(card)
  // A rename changes the identity, but the page still shows the same card.
  const entriesQuery = useCardEntries(card.identity, { isPreviousDataKept: true })
  const readingsQuery = useCardReadings(card.identity)

  if (historyQuery.isError || entriesQuery.isError) {
    const queries = [historyQuery, entriesQuery, readingsQuery]
    return (
      <ScrollScreen header={<ScreenHeader onBack={navigation.goBack} />}>
        <ErrorState onRetry={() => queries.forEach(query => query.refetch())} />
      </ScrollScreen>
    )
  }

  return (
    <Screen
      isPadded={false}
      header={<ScreenHeader onBack={navigation.goBack} actions={<CardMenu card={card} />} />}
    >
      {historyQuery.isSuccess && entriesQuery.isSuccess && !readingsQuery.isPending && (
        <PagedReadingList
          query={readingsQuery}
          cardIdentity={card.identity}
          isHeaderTall
          header={
            <CardHistoryHeader
              card={card}
              history={historyQuery.data}
              entries={entriesQuery.data}
            />
          }
          emptyState={<PlaceholderPanel message={t("decks.card.noReadings")} />}
        />
      )}
    </Screen>
  )
}

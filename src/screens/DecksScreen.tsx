import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { DeckBrowser } from "@/components/decks/DeckBrowser"
import { ErrorState } from "@/components/ui/ErrorState"
import { IconButton } from "@/components/ui/IconButton"
import { Screen } from "@/components/ui/Screen"
import { SegmentedControl } from "@/components/ui/SegmentedControl"
import { TabHeader } from "@/components/ui/TabHeader"
import { useDeckAccess, useDecks } from "@/lib/decks/queries"
import { DECK_STATUSES, type DeckStatus } from "@/lib/records/schemas/deck"
import type { Deck } from "@/lib/records/types"
import { Plus } from "@/lib/theme/icons"
import { joinLabels } from "@/lib/utils/text"
import type { TabScreenProps } from "@/navigation/routes"

export function DecksScreen({ navigation, route }: TabScreenProps<"Decks">) {
  const { t } = useTranslation()
  const { data: decks = [], isSuccess, isError, refetch } = useDecks()
  const { canAddDeck } = useDeckAccess()
  const selectedStatus = route.params?.status ?? "owned"

  const statusOptions = DECK_STATUSES.map(status => {
    const deckCount = filterByStatus(decks, status).length
    const label = joinLabels([t(`decks.statuses.${status}`), deckCount > 0 && String(deckCount)])
    return { value: status, label }
  })

  function addDeck() {
    if (canAddDeck) navigation.navigate("DeckEditor", { status: selectedStatus })
    else navigation.navigate("Paywall", { reason: "deckLimit" })
  }

  const addButton = (
    <IconButton icon={Plus} variant="filled" label={t("decks.add")} onPress={addDeck} />
  )

  return (
    <Screen isPadded={false} header={<TabHeader title={t("decks.title")} actions={addButton} />}>
      <View className="px-5 pb-2">
        <SegmentedControl
          options={statusOptions}
          value={selectedStatus}
          onChange={status => navigation.setParams({ status })}
        />
        {isError && <ErrorState onRetry={refetch} />}
      </View>
      {isSuccess && (
        <DeckBrowser
          key={selectedStatus}
          decks={filterByStatus(decks, selectedStatus)}
          status={selectedStatus}
          onAdd={addDeck}
        />
      )}
    </Screen>
  )
}

function filterByStatus(decks: Deck[], status: DeckStatus): Deck[] {
  return decks.filter(deck => deck.content.status === status)
}

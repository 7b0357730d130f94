import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { PlaceholderPanel } from "@/components/decks/PlaceholderPanel"
import { Button } from "@/components/ui/Button"
import { Text } from "@/components/ui/Text"
import type { KnownCard } from "@/lib/decks/cards/queries"
import { pickDeckReference, type ResolvedDeck } from "@/lib/records/deckIdentity"
import { ListPlus } from "@/lib/theme/icons"

type CardGridHeaderProps = {
  deck: ResolvedDeck
  cards: KnownCard[]
  /** The deck's size, which exceeds the length of `cards` while some names are unknown. */
  cardCount: number
  hasDormantReadings: boolean
}

export function CardGridHeader({
  deck,
  cards,
  cardCount,
  hasDormantReadings,
}: CardGridHeaderProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const drawnCount = cards.filter(card => card.drawCount > 0).length
  const range = hasDormantReadings ? "thirtyDays" : "allTime"
  const addAction = {
    label: t("decks.addCards.title"),
    onPress: () => navigation.navigate("AddCards", pickDeckReference(deck)),
  }

  function getCaption() {
    if (drawnCount === 0) return t(`decks.detail.noneDrawn.${range}`)
    // A deck that has only the names of its drawn cards would read as fully drawn.
    if (deck.cardCount === null && drawnCount === cardCount) {
      return t("decks.detail.drawnCount", { count: drawnCount })
    }
    return t(`decks.detail.drawn.${range}`, { drawnCount, cardCount })
  }

  if (cards.length === 0) {
    return (
      <PlaceholderPanel
        message={t("decks.detail.noCards")}
        action={{ ...addAction, icon: ListPlus }}
      />
    )
  }

  return (
    <View className="-mt-2 flex-row items-center gap-3">
      <Text variant="caption" tone="muted" className="flex-1">
        {getCaption()}
      </Text>
      <Button variant="ghost" size="compact" className="-mr-2 max-w-1/2" {...addAction} />
    </View>
  )
}

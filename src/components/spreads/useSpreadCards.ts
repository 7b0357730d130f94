import { useNavigation } from "@react-navigation/native"

import { resolveCards, type ResolvedCard } from "@/lib/readings/resolveCards"
import { getCardDeck } from "@/lib/records/deckIdentity"
import type { ReadingContent } from "@/lib/records/schemas/reading"
import type { Deck } from "@/lib/records/types"
import type { RootStackParamList } from "@/navigation/routes"

export type SpreadCard = ResolvedCard & { openHistory: () => void }

export function useSpreadCards(content: ReadingContent, decks: Deck[]): SpreadCard[] {
  const navigation = useNavigation()

  return resolveCards(content, decks).map(card => {
    const historyParams: RootStackParamList["CardHistory"] = {
      name: card.name,
      cardKey: card.cardKey,
      ...getCardDeck(card, content),
    }
    return { ...card, openHistory: () => navigation.navigate("CardHistory", historyParams) }
  })
}

import { useNavigation } from "@react-navigation/native"

import type { CardSystem } from "@/lib/cards/schema"
import type { Deck } from "@/lib/decks/schema"
import type { ReadingContent } from "@/lib/readings/schema"
import { numberCards, type NumberedCard } from "@/lib/readings/spreadLayout"
import type { RootStackParamList } from "@/navigation/routes"

export type SpreadCard = NumberedCard & {
  cardSystem: CardSystem | null
  /** Null unless the card comes from a deck other than the reading's. */
  secondDeckName: string | null
  openHistory: () => void
}

export function useSpreadCards(content: ReadingContent, decks: Deck[]): SpreadCard[] {
  const navigation = useNavigation()

  return numberCards(content).map(card => {
    const deckId = card.deckId ?? content.deckId
    const deck = decks.find(({ id }) => id === deckId)?.content
    const isFromSecondDeck = deckId !== content.deckId
    const secondDeckName = isFromSecondDeck && deck ? deck.name : null
    const historyParams: RootStackParamList["CardHistory"] = {
      name: card.name,
      cardKey: card.cardKey,
      deckId,
      deckNameText: isFromSecondDeck ? secondDeckName : content.deckNameText,
    }
    return {
      ...card,
      cardSystem: deck?.cardSystem ?? null,
      secondDeckName,
      openHistory: () => navigation.navigate("CardHistory", historyParams),
    }
  })
}

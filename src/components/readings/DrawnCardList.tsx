import { View } from "react-native"

import { useOwnMeanings } from "@/lib/decks/cards/queries"
import type { ResolvedDrawnCard } from "@/lib/records/collection"
import { useDrawOrdinals } from "@/lib/statistics/queries"

import { DrawnCardRow } from "./DrawnCardRow"

type DrawnCardListProps = {
  readingId: string
  cards: ResolvedDrawnCard[]
  positionCount: number
  onPress: (order: number) => void
}

/** Owns its queries, so that their results do not render the spread again. */
export function DrawnCardList({ readingId, cards, positionCount, onPress }: DrawnCardListProps) {
  const drawOrdinals = useDrawOrdinals(readingId)
  const ownMeanings = useOwnMeanings(cards.map(card => card.identity))

  return (
    <View>
      {cards.map(card => (
        <DrawnCardRow
          key={card.id}
          card={card}
          positionCount={positionCount}
          drawOrdinal={drawOrdinals[card.id]}
          ownMeaning={ownMeanings[card.identity]}
          onPress={onPress}
        />
      ))}
    </View>
  )
}

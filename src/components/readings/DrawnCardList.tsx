import { View } from "react-native"

import type { ResolvedDrawnCard } from "@/lib/records/collection"
import { useDrawOrdinals } from "@/lib/statistics/queries"

import { DrawnCardRow } from "./DrawnCardRow"

type DrawnCardListProps = {
  readingId: string
  cards: ResolvedDrawnCard[]
  positionCount: number
  onPress: (order: number) => void
}

/** Owns the ordinals query, so that its result does not render the spread again. */
export function DrawnCardList({ readingId, cards, positionCount, onPress }: DrawnCardListProps) {
  const drawOrdinals = useDrawOrdinals(readingId)

  return (
    <View>
      {cards.map(card => (
        <DrawnCardRow
          key={card.id}
          card={card}
          positionCount={positionCount}
          drawOrdinal={drawOrdinals[card.id]}
          onPress={onPress}
        />
      ))}
    </View>
  )
}

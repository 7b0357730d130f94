import { useNavigation } from "@react-navigation/native"

import type { ResolvedReading } from "@/lib/records/collection"
import { numberCards, type NumberedCard } from "@/lib/spreads/spreadLayout"

export type SpreadCard = NumberedCard & { openHistory: () => void }

export function useSpreadCards(content: ResolvedReading): SpreadCard[] {
  const navigation = useNavigation()

  return numberCards(content).map(card => ({
    ...card,
    openHistory: () => navigation.navigate("CardHistory", card),
  }))
}

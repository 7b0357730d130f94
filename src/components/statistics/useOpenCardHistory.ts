import { StackActions, useNavigation } from "@react-navigation/native"

import { useLanguage } from "@/lib/i18n/i18n"
import { getDisplayName } from "@/lib/statistics/labels"
import type { IdentifiedCard } from "@/lib/statistics/types"
import type { RootStackParamList } from "@/navigation/routes"

export function useOpenCardHistory(): (card: IdentifiedCard) => void {
  const navigation = useNavigation()
  const language = useLanguage()

  return card => {
    const { cardKey, deckId, deckNameText } = card
    const name = getDisplayName(card, language)
    const params: RootStackParamList["CardHistory"] = { name, cardKey, deckId, deckNameText }
    // From one card's history, navigate() would replace that screen instead of adding one.
    navigation.dispatch(StackActions.push("CardHistory", params))
  }
}

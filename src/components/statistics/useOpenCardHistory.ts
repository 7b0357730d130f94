import { StackActions, useNavigation } from "@react-navigation/native"

import { useLanguage } from "@/lib/i18n/i18n"
import { getDisplayName, type ResolvedCard } from "@/lib/records/collection"
import type { RootStackParamList } from "@/navigation/routes"

export function useOpenCardHistory(): (card: ResolvedCard) => void {
  const navigation = useNavigation()
  const language = useLanguage()

  return card => {
    const params: RootStackParamList["CardHistory"] = {
      ...card,
      name: getDisplayName(card, language),
    }
    // From one card's history, navigate() would replace that screen instead of adding one.
    navigation.dispatch(StackActions.push("CardHistory", params))
  }
}

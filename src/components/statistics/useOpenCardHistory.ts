import { StackActions, useNavigation } from "@react-navigation/native"

import { useLanguage } from "@/lib/i18n/i18n"
import type { IdentifiedCard } from "@/lib/records/cardIdentity"
import { getDisplayName } from "@/lib/records/collection"
import type { RootStackParamList } from "@/navigation/routes"

export function useOpenCardHistory(): (card: IdentifiedCard) => void {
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

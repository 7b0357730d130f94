import { useTranslation } from "react-i18next"

import { DeckEditor } from "@/components/decks/editor/DeckEditor"
import { DraftGate } from "@/components/records/drafts/DraftGate"
import { showToast } from "@/components/ui/showToast"
import { buildDeckFormValues, buildNewDeckContent, type DeckFormValues } from "@/lib/decks/form"
import type { Deck } from "@/lib/records/types"
import { playSuccessHaptic } from "@/lib/theme/haptics"
import type { RootScreenProps } from "@/navigation/routes"

export function DeckEditorScreen({ navigation, route }: RootScreenProps<"DeckEditor">) {
  const { t } = useTranslation()
  const { deckId, status = "owned" } = route.params ?? {}

  function showSavedDeck(deck: Deck) {
    playSuccessHaptic()
    showToast(t("decks.editor.saved"))
    navigation.popTo("Tabs", { screen: "Decks", params: { status: deck.content.status } })
  }

  return (
    <DraftGate<Deck, DeckFormValues>
      recordType="deck"
      recordId={deckId}
      buildValues={deck => buildDeckFormValues(deck?.content ?? buildNewDeckContent(status))}
    >
      {session => (
        <DeckEditor session={session} onSaved={showSavedDeck} onDeleted={navigation.goBack} />
      )}
    </DraftGate>
  )
}

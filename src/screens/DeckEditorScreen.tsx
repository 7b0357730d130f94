import { useTranslation } from "react-i18next"

import { DeckEditor } from "@/components/decks/editor/DeckEditor"
import { DraftGate } from "@/components/records/drafts/DraftGate"
import { showToast } from "@/components/ui/showToast"
import { buildDeckFormValues, buildNewDeckFormValues, type DeckFormValues } from "@/lib/decks/form"
import { useCollection } from "@/lib/records/context"
import type { Deck } from "@/lib/records/types"
import { playSuccessHaptic } from "@/lib/theme/haptics"
import type { RootScreenProps } from "@/navigation/routes"

export function DeckEditorScreen({ navigation, route }: RootScreenProps<"DeckEditor">) {
  const { t } = useTranslation()
  const { deckId, ...newDeckFields } = route.params ?? {}
  const latestSystem = useCollection().decks.at(-1)?.content.cardSystem

  function getPreviousRouteName() {
    return navigation.getState().routes.at(-2)?.name
  }

  function handleSaved(deck: Deck) {
    playSuccessHaptic()
    showToast(t("decks.editor.saved"))
    if (getPreviousRouteName() === "Tabs") {
      navigation.popTo("Tabs", { screen: "Decks", params: { status: deck.content.status } })
    } else {
      navigation.goBack()
    }
  }

  function handleDeleted() {
    navigation.pop(getPreviousRouteName() === "DeckDetail" ? 2 : 1)
  }

  return (
    <DraftGate<Deck, DeckFormValues>
      recordType="deck"
      recordId={deckId}
      buildValues={deck =>
        deck
          ? buildDeckFormValues(deck.content)
          : buildNewDeckFormValues(newDeckFields, latestSystem)
      }
    >
      {session => <DeckEditor session={session} onSaved={handleSaved} onDeleted={handleDeleted} />}
    </DraftGate>
  )
}

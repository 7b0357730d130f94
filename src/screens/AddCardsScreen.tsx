import { useTranslation } from "react-i18next"

import { CardListEditor } from "@/components/decks/cards/CardListEditor"
import { DraftGate } from "@/components/records/drafts/DraftGate"
import { showToast } from "@/components/ui/showToast"
import type { CardListFormValues } from "@/lib/decks/cards/schema"
import { useCollection } from "@/lib/records/context"
import { pickDeckReference, resolveDeck } from "@/lib/records/deckIdentity"
import { isCardListDraft } from "@/lib/records/drafts/editorRoutes"
import type { DeckCard } from "@/lib/records/types"
import { playSuccessHaptic } from "@/lib/theme/haptics"
import type { RootScreenProps } from "@/navigation/routes"

export function AddCardsScreen({ navigation, route }: RootScreenProps<"AddCards">) {
  const { t } = useTranslation()
  const collection = useCollection()
  const deck = resolveDeck(collection, route.params)

  function handleSaved(count: number) {
    playSuccessHaptic()
    showToast(t("decks.addCards.added", { count }))
    navigation.goBack()
  }

  return (
    <DraftGate<DeckCard, CardListFormValues>
      recordType="deckCard"
      recordId={undefined}
      isSameSubject={values =>
        isCardListDraft(values) && resolveDeck(collection, values.deck).deckKey === deck.deckKey
      }
      buildValues={() => ({
        deck: pickDeckReference(deck),
        name: deck.deckNameText ?? "",
        listText: "",
      })}
    >
      {session => <CardListEditor session={session} onSaved={handleSaved} />}
    </DraftGate>
  )
}

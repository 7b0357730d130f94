import { useTranslation } from "react-i18next"

import { MeaningEditor } from "@/components/decks/cards/MeaningEditor"
import { DraftGate } from "@/components/records/drafts/DraftGate"
import { showToast } from "@/components/ui/showToast"
import { useDisplayedCard } from "@/lib/decks/cards/queries"
import type { MeaningFormValues } from "@/lib/decks/cards/schema"
import { loadMeaningFormValues } from "@/lib/decks/cards/useMeaningForm"
import { identifyCard } from "@/lib/records/cardIdentity"
import { useCollection } from "@/lib/records/context"
import { isCardListDraft } from "@/lib/records/drafts/editorRoutes"
import type { DeckCard } from "@/lib/records/types"
import { playSuccessHaptic } from "@/lib/theme/haptics"
import type { RootScreenProps } from "@/navigation/routes"

export function MeaningEditorScreen({ navigation, route }: RootScreenProps<"MeaningEditor">) {
  const { t } = useTranslation()
  const collection = useCollection()
  const card = useDisplayedCard(route.params)

  function handleSaved() {
    playSuccessHaptic()
    showToast(t("decks.meaning.saved"))
    navigation.goBack()
  }

  return (
    <DraftGate<DeckCard, MeaningFormValues>
      recordType="deckCard"
      // A card can have no entry or several, so its draft belongs to no record.
      recordId={undefined}
      isSameSubject={values =>
        !isCardListDraft(values) && identifyCard(collection, values.card).identity === card.identity
      }
      buildValues={(_entry, database, scope) =>
        loadMeaningFormValues(database, route.params, scope)
      }
    >
      {session => <MeaningEditor card={card} session={session} onSaved={handleSaved} />}
    </DraftGate>
  )
}

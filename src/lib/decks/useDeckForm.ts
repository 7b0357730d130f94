import { zodResolver } from "@hookform/resolvers/zod"
import { useNavigation } from "@react-navigation/native"
import { useForm, type UseFormReturn } from "react-hook-form"

import { getEditedRecordId, type DraftSession } from "@/lib/records/drafts/types"
import { useDraft, type DraftControls } from "@/lib/records/drafts/useDraft"
import type { DeckContent } from "@/lib/records/schemas/deck"
import type { Deck } from "@/lib/records/types"

import { deckFormSchema, type DeckFormValues } from "./form"
import { useDeckAccess, useDecks } from "./queries"
import { saveAndKeepDeck } from "./storage"

export type DeckForm = UseFormReturn<DeckFormValues, unknown, DeckContent>

type DeckFormControls = {
  form: DeckForm
  draft: DraftControls<DeckContent>
  /** The current stored version. Undefined for a new deck. */
  storedDeck: Deck | undefined
  submitForm: () => void
  markAsAcquired: () => void
}

export function useDeckForm(
  session: DraftSession<DeckFormValues>,
  onSaved: (deck: Deck) => void,
): DeckFormControls {
  const navigation = useNavigation()
  const { canAddDeck, canAcquireDeck } = useDeckAccess()
  const { data: decks } = useDecks()
  const storedDeck = decks?.find(deck => deck.id === getEditedRecordId(session))
  const form = useForm({
    defaultValues: session.values,
    resolver: zodResolver(deckFormSchema),
    mode: "onChange",
  })
  const draft = useDraft({ session, form, saveRecord: saveAndKeepDeck, onSaved })

  // The tier or the deck count can change while a draft is open or stored.
  function saveWithinLimit(content: DeckContent): void {
    const isAddition = session.baseVersion === null
    const isAcquisition = storedDeck?.content.status === "wished" && content.status === "owned"
    if ((isAddition && !canAddDeck) || (isAcquisition && !canAcquireDeck)) {
      navigation.navigate("Paywall")
    } else {
      draft.saveContent(content)
    }
  }

  function submitForm(): void {
    void form.handleSubmit(saveWithinLimit)()
  }

  function markAsAcquired(): void {
    void form.handleSubmit(content => saveWithinLimit({ ...content, status: "owned" }))()
  }

  return { form, draft, storedDeck, submitForm, markAsAcquired }
}

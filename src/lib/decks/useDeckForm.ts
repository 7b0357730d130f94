import { zodResolver } from "@hookform/resolvers/zod"
import { useNavigation } from "@react-navigation/native"
import { useEffect } from "react"
import { useForm, type UseFormReturn } from "react-hook-form"

import type { CardSystem } from "@/lib/cards/catalog/cardKeys"
import { useCollection } from "@/lib/records/context"
import { getEditedRecordId, type DraftSession } from "@/lib/records/drafts/types"
import { useDraft, type DraftControls } from "@/lib/records/drafts/useDraft"
import type { DeckContent } from "@/lib/records/schemas/deck"
import type { Deck } from "@/lib/records/types"

import { getDeckKind, suggestCardSystem } from "./deckKind"
import { deckFormSchema, replaceNullTexts, type DeckFormValues } from "./form"
import { useDeckAccess } from "./queries"
import { saveDeck } from "./storage"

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
  const { decks } = useCollection()
  const storedDeck = decks.find(deck => deck.id === getEditedRecordId(session))
  const form = useForm({
    // A draft from schema version 1 has null in each text field that was added since.
    defaultValues: { ...session.values, ...replaceNullTexts(session.values) },
    resolver: zodResolver(deckFormSchema),
    mode: "onChange",
  })
  const draft = useDraft({ session, form, saveRecord: saveDeck, onSaved })
  useSuggestedCardSystem(form)

  // The tier or the deck count can change while a draft is open or stored.
  function saveWithinLimit(content: DeckContent): void {
    const isAddition = session.baseVersion === null
    const isAcquisition = storedDeck?.content.status === "wished" && content.status === "owned"
    if ((isAddition && !canAddDeck) || (isAcquisition && !canAcquireDeck)) {
      navigation.navigate("Paywall", { reason: "deckLimit" })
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

/** Applies the user's choice, which overrides the name from now on. */
export function setCardSystem({ getValues, setValue }: DeckForm, cardSystem: CardSystem): void {
  if (getValues("fallbackSystem")) setValue("fallbackSystem", null)
  setValue("kind", getDeckKind(cardSystem))
  setValue("cardSystem", cardSystem)
}

/** Keeps a new deck's kind and card system in line with its name, until the user chooses one. */
function useSuggestedCardSystem({ subscribe, setValue }: DeckForm): void {
  useEffect(
    () =>
      subscribe({
        name: "name",
        exact: true,
        formState: { values: true },
        callback: ({ values: { name, cardSystem, fallbackSystem } }) => {
          const suggestedSystem = fallbackSystem && suggestCardSystem(name, fallbackSystem)
          if (!suggestedSystem || suggestedSystem === cardSystem) return
          setValue("cardSystem", suggestedSystem)
          setValue("kind", getDeckKind(suggestedSystem))
        },
      }),
    [subscribe, setValue],
  )
}

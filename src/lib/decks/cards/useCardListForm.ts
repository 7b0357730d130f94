import { useDeferredValue } from "react"
import { useForm, useWatch, type UseFormReturn } from "react-hook-form"

import { useCollection } from "@/lib/records/context"
import type { DraftSession } from "@/lib/records/drafts/types"
import { useDraft, type DraftControls } from "@/lib/records/drafts/useDraft"

import { previewCardList, type CardListPreview } from "./cardList"
import { addCards } from "./editStorage"
import { useKnownCards } from "./queries"
import type { CardListFormValues } from "./schema"

type CardListFormControls = {
  form: UseFormReturn<CardListFormValues>
  /** Its content is the names to add. */
  draft: DraftControls<string[]>
  preview: CardListPreview
  canSubmit: boolean
}

export function useCardListForm(
  session: DraftSession<CardListFormValues>,
  onSaved: (addedCount: number) => void,
): CardListFormControls {
  const { deck } = session.values
  const form = useForm({ defaultValues: session.values })
  const listText = useWatch({ control: form.control, name: "listText" })
  const previewText = useDeferredValue(listText)
  const list = { collection: useCollection(), deck, knownCards: useKnownCards(deck).cards }
  const preview = previewCardList(list, previewText)
  const draft = useDraft<CardListFormValues, string[], number>({
    session,
    form,
    saveRecord: async (database, { content: names }, scope) => {
      await addCards(database, { deck, names }, scope)
      return names.length
    },
    onSaved,
  })
  const canSubmit = preview.newNames.length > 0 && !preview.issue && previewText === listText
  return { form, draft, preview, canSubmit }
}

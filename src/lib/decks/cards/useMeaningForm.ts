import { zodResolver } from "@hookform/resolvers/zod"
import { useForm, type UseFormReturn } from "react-hook-form"

import type { Database } from "@/lib/database/createDatabase"
import { identifyCard, type CardReference } from "@/lib/records/cardIdentity"
import { loadCollection } from "@/lib/records/collectionStorage"
import type { DraftSession } from "@/lib/records/drafts/types"
import { useDraft, type DraftControls } from "@/lib/records/drafts/useDraft"
import type { OwnerScope } from "@/lib/records/scope"

import { saveCardMeaning } from "./editStorage"
import { listCardEntries } from "./entryStorage"
import { listDistinctMeanings, packMeanings } from "./meanings"
import { meaningFormSchema, type MeaningFormValues } from "./schema"

type MeaningFormControls = {
  form: UseFormReturn<MeaningFormValues>
  draft: DraftControls<MeaningFormValues>
  submitForm: () => void
}

export async function loadMeaningFormValues(
  database: Database,
  card: CardReference,
  scope: OwnerScope,
): Promise<MeaningFormValues> {
  const { identity } = identifyCard(await loadCollection(database, scope), card)
  const meanings = listDistinctMeanings(await listCardEntries(database, { identity }, scope))
  const texts = meanings.length > 0 ? packMeanings(meanings) : [""]
  return { card, name: card.name, texts, baseTexts: [...texts] }
}

export function useMeaningForm(
  session: DraftSession<MeaningFormValues>,
  onSaved: () => void,
): MeaningFormControls {
  const form = useForm({
    defaultValues: session.values,
    resolver: zodResolver(meaningFormSchema),
    mode: "onChange",
  })
  const draft = useDraft<MeaningFormValues, MeaningFormValues, void>({
    session,
    form,
    saveRecord: (database, { content }, scope) => saveCardMeaning(database, content, scope),
    onSaved,
  })
  return { form, draft, submitForm: () => void form.handleSubmit(draft.saveContent)() }
}

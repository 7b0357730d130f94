import { zodResolver } from "@hookform/resolvers/zod"
import { useNavigation } from "@react-navigation/native"
import { useForm, type UseFormReturn } from "react-hook-form"

import type { DraftSession } from "@/lib/records/drafts/types"
import { useDraft, type DraftStatus } from "@/lib/records/drafts/useDraft"
import { appendOutcomeNote } from "@/lib/records/outcomeNotes"
import type { Reading } from "@/lib/records/types"
import { playSuccessHaptic } from "@/lib/theme/haptics"
import { useCurrentDate } from "@/lib/time/useCurrentDate"
import type { RootScreenProps } from "@/navigation/routes"

import { useSeedReadingQuery } from "../queries"
import { saveReading } from "../storage"
import { createOutcomeFormSchema, type OutcomeFormValues } from "./schema"

type OutcomeForm = {
  form: UseFormReturn<OutcomeFormValues>
  draft: DraftStatus
  submitForm: () => void
}

export function useOutcomeForm(session: DraftSession<OutcomeFormValues>): OutcomeForm {
  const navigation = useNavigation<RootScreenProps<"ReadingEditor">["navigation"]>()
  const seedReadingQuery = useSeedReadingQuery()
  const currentDate = useCurrentDate()
  const form = useForm({
    defaultValues: session.values,
    resolver: zodResolver(createOutcomeFormSchema(session.values)),
  })

  function handleSaved(reading: Reading): void {
    playSuccessHaptic()
    seedReadingQuery(reading)
    // With no Reading detail below, popTo() replaces the editor with one.
    navigation.popTo("ReadingDetail", { readingId: session.id, isOpenedAfterSave: true })
  }

  const draft = useDraft({ session, form, saveRecord: saveReading, onSaved: handleSaved })

  function saveValues({ baseContent, earlierOutcome = "", outcome }: OutcomeFormValues): void {
    const notes = appendOutcomeNote(earlierOutcome, outcome, currentDate)
    draft.saveContent({ ...baseContent, outcome: notes || null })
  }

  return { form, draft, submitForm: () => void form.handleSubmit(saveValues)() }
}

import { zodResolver } from "@hookform/resolvers/zod"
import { useNavigation } from "@react-navigation/native"
import { useEffect } from "react"
import { useForm } from "react-hook-form"

import { useReadingQuota } from "@/lib/billing/gates"
import { useSeedReadingQuery } from "@/lib/readings/queries"
import { saveReading } from "@/lib/readings/storage"
import type { DraftSession } from "@/lib/records/drafts/types"
import { useDraft, type DraftControls } from "@/lib/records/drafts/useDraft"
import type { ReadingContent } from "@/lib/records/schemas/reading"
import type { Reading } from "@/lib/records/types"
import { useServices } from "@/lib/services"
import { playSuccessHaptic } from "@/lib/theme/haptics"
import { dismissKeyboard } from "@/lib/utils/dismissKeyboard"
import type { RootScreenProps } from "@/navigation/routes"

import { convertToContent } from "./formValues"
import { createReadingFormSchema, type ReadingForm, type ReadingFormValues } from "./schema"
import { useEditorStore } from "./store"

type ReadingEditor = {
  form: ReadingForm
  draft: DraftControls<ReadingContent>
  /** When the free quota next allows this reading to be saved. Null if it does so now. */
  quotaRenewsAt: Date | null
  saveValues: (values: ReadingFormValues) => void
}

export function useReadingEditor(session: DraftSession<ReadingFormValues>): ReadingEditor {
  const navigation = useNavigation<RootScreenProps<"ReadingEditor">["navigation"]>()
  const { clock } = useServices()
  const quota = useReadingQuota()
  const seedReadingQuery = useSeedReadingQuery()
  const isNew = session.baseVersion === null
  const quotaRenewsAt = isNew && quota?.remainingCount === 0 ? quota.renewsAt : null

  const form = useForm<ReadingFormValues>({
    defaultValues: session.values,
    resolver: (values, context, options) => {
      // The opening time is always valid: it may come from a device whose clock is ahead.
      const latestTime = Math.max(
        clock.getNow().getTime(),
        Date.parse(session.values.time.occurredAt),
      )
      return zodResolver(createReadingFormSchema(latestTime))(values, context, options)
    },
  })

  function handleSaved(reading: Reading): void {
    playSuccessHaptic()
    seedReadingQuery(reading)
    const params = { readingId: reading.id, isOpenedAfterSave: true }
    if (isNew) navigation.replace("ReadingDetail", params)
    else navigation.popTo("ReadingDetail", params)
  }

  const draft = useDraft({ session, form, saveRecord: saveReading, onSaved: handleSaved })

  useEffect(() => {
    useEditorStore.setState({ form })
    return () => useEditorStore.setState({ form: null })
  }, [form])

  const restoredSlotIndex = session.values.cardLine?.slotIndex
  useEffect(() => {
    if (restoredSlotIndex !== undefined)
      navigation.navigate("CardPicker", { slotIndex: restoredSlotIndex })
  }, [navigation, restoredSlotIndex])

  function saveValues(values: ReadingFormValues): void {
    dismissKeyboard()
    if (quotaRenewsAt) navigation.navigate("Paywall")
    else draft.saveContent(convertToContent(values))
  }

  return { form, draft, quotaRenewsAt, saveValues }
}

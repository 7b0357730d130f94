import { zodResolver } from "@hookform/resolvers/zod"
import { useNavigation } from "@react-navigation/native"
import { createContext, use, useEffect } from "react"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"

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

type ReadingEditor = {
  session: DraftSession<ReadingFormValues>
  form: ReadingForm
  draft: DraftControls<ReadingContent>
  /** When the free quota next allows this reading to be saved. Null if it does so now. */
  quotaRenewsAt: Date | null
  saveValues: (values: ReadingFormValues) => void
}

export const ReadingEditorContext = createContext<ReadingEditor | null>(null)

export function useReadingEditor(): ReadingEditor {
  const editor = use(ReadingEditorContext)
  if (!editor) throw new Error("useReadingEditor requires a ReadingEditorContext provider")
  return editor
}

export function useCreateReadingEditor(session: DraftSession<ReadingFormValues>): ReadingEditor {
  const navigation = useNavigation<RootScreenProps<"ReadingEditor">["navigation"]>()
  const { t } = useTranslation()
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

  const restoredTarget = session.values.pickerState?.target
  useEffect(() => {
    if (!restoredTarget) return
    const params = { screen: "CardPicker", params: restoredTarget } as const
    navigation.navigate("ReadingEditor", params, { merge: true })
  }, [navigation, restoredTarget])

  function saveValues(values: ReadingFormValues): void {
    dismissKeyboard()
    if (quotaRenewsAt) navigation.navigate("Paywall")
    else draft.saveContent(convertToContent(values, t))
  }

  return { session, form, draft, quotaRenewsAt, saveValues }
}

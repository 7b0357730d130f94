import { useRef } from "react"
import type { FieldErrors } from "react-hook-form"
import { useTranslation } from "react-i18next"
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller"

import { EditorHeader } from "@/components/records/drafts/EditorHeader"
import { RestoredDraftNotice } from "@/components/records/drafts/RestoredDraftNotice"
import { ChipRow } from "@/components/ui/ChipRow"
import { FormatToolbar } from "@/components/ui/richText/FormatToolbar"
import { useRichTextControls } from "@/components/ui/richText/useRichTextControls"
import { ScrollScreen } from "@/components/ui/ScrollScreen"
import type { ReadingFormValues } from "@/lib/editor/schema"
import { useReadingEditor } from "@/lib/editor/useReadingEditor"

import { DeckChip } from "./DeckChip"
import { InterpretationField } from "./InterpretationField"
import { InvalidTextNotice } from "./InvalidTextNotice"
import { OptionalFields } from "./OptionalFields"
import { QuestionField } from "./QuestionField"
import { QuotaNotice } from "./QuotaNotice"
import { AnswerField } from "./spread/AnswerField"
import { SpreadField } from "./spread/SpreadField"
import { SpreadNameField } from "./spread/SpreadNameField"
import { TimeChip } from "./TimeChip"
import { TimeNotice } from "./TimeNotice"

/** Subscribes to no form value. Each field does, so a keystroke renders only its own field. */
export function ReadingEditor() {
  const { t } = useTranslation()
  const { session, form, draft, quotaRenewsAt, saveValues } = useReadingEditor()
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null)
  const richTextControls = useRichTextControls()
  const title = session.baseVersion ? t("editor.editTitle") : t("reading.new")

  // The form focuses an invalid text field, which scrolls to it. These two fields take no focus.
  function revealErrors(errors: FieldErrors<ReadingFormValues>) {
    if (errors.time || errors.cards) scrollRef.current?.scrollTo({ y: 0 })
  }

  async function submitForm() {
    await richTextControls.commitComposition()
    await form.handleSubmit(saveValues, revealErrors)()
  }

  return (
    <ScrollScreen
      scrollRef={scrollRef}
      header={
        <>
          <EditorHeader title={title} draft={draft} onSave={submitForm} />
          <InvalidTextNotice />
        </>
      }
      footer={richTextControls.hasFocus && <FormatToolbar controls={richTextControls} />}
      footerClassName="p-0"
      className="gap-2.5"
    >
      {session.isRestored && <RestoredDraftNotice />}
      {quotaRenewsAt && <QuotaNotice renewsAt={quotaRenewsAt} />}
      <ChipRow>
        <TimeChip />
        <DeckChip />
      </ChipRow>
      <TimeNotice />
      <QuestionField />
      <SpreadNameField />
      <SpreadField />
      <AnswerField />
      <InterpretationField controls={richTextControls} />
      <OptionalFields
        initialValues={session.values}
        runWithStoredDraft={draft.runWithStoredDraft}
      />
    </ScrollScreen>
  )
}

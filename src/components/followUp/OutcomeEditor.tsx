import { useTranslation } from "react-i18next"

import { ControlledTextField } from "@/components/drafts/ControlledTextField"
import { EditorHeader } from "@/components/drafts/EditorHeader"
import { RestoredDraftNotice } from "@/components/drafts/RestoredDraftNotice"
import { DetailSection } from "@/components/readings/DetailSection"
import { RichTextView } from "@/components/richText/RichTextView"
import { ScrollScreen } from "@/components/ui/ScrollScreen"
import type { DraftSession } from "@/lib/drafts/schema"
import type { OutcomeFormValues } from "@/lib/followUp/schema"
import { useOutcomeForm } from "@/lib/followUp/useOutcomeForm"
import { MAX_OUTCOME_LENGTH } from "@/lib/readings/schema"

import { ReadingRecap } from "./ReadingRecap"

type OutcomeEditorProps = { session: DraftSession<OutcomeFormValues> }

export function OutcomeEditor({ session }: OutcomeEditorProps) {
  const { t } = useTranslation()
  const { form, draft, submitForm } = useOutcomeForm(session)
  const { baseContent } = session.values

  return (
    <ScrollScreen
      header={<EditorHeader title={t("followUp.title")} draft={draft} onSave={submitForm} />}
    >
      {session.isRestored && <RestoredDraftNotice />}
      <ReadingRecap content={baseContent} />
      <ControlledTextField
        control={form.control}
        name="outcome"
        multiline
        autoFocus
        label={t("followUp.question")}
        placeholder={t("followUp.placeholder")}
        characterLimit={MAX_OUTCOME_LENGTH}
      />
      {baseContent.interpretation !== "" && (
        <DetailSection title={t("followUp.interpretation")}>
          <RichTextView html={baseContent.interpretation} />
        </DetailSection>
      )}
    </ScrollScreen>
  )
}

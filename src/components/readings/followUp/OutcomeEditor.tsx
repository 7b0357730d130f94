import { useTranslation } from "react-i18next"

import { EditorHeader } from "@/components/records/drafts/EditorHeader"
import { RestoredDraftNotice } from "@/components/records/drafts/RestoredDraftNotice"
import { ControlledTextField } from "@/components/ui/ControlledTextField"
import { DetailSection } from "@/components/ui/DetailSection"
import { RichTextView } from "@/components/ui/richText/RichTextView"
import { ScrollScreen } from "@/components/ui/ScrollScreen"
import { getMaxNoteLength, type OutcomeFormValues } from "@/lib/readings/followUp/schema"
import { useOutcomeForm } from "@/lib/readings/followUp/useOutcomeForm"
import type { DraftSession } from "@/lib/records/drafts/types"

import { OutcomeNoteList } from "../OutcomeNoteList"
import { ReadingRecap } from "./ReadingRecap"

type OutcomeEditorProps = { session: DraftSession<OutcomeFormValues> }

export function OutcomeEditor({ session }: OutcomeEditorProps) {
  const { t } = useTranslation()
  const { form, draft, submitForm } = useOutcomeForm(session)
  const { baseContent, earlierOutcome = "" } = session.values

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
        characterLimit={getMaxNoteLength(session.values)}
      />
      {earlierOutcome !== "" && (
        <DetailSection title={t("followUp.earlierNotes")}>
          <OutcomeNoteList outcome={earlierOutcome} />
        </DetailSection>
      )}
      {baseContent.interpretation !== "" && (
        <DetailSection title={t("followUp.interpretation")}>
          <RichTextView html={baseContent.interpretation} />
        </DetailSection>
      )}
    </ScrollScreen>
  )
}

import { useState } from "react"
import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { DeleteRecordDialog } from "@/components/records/DeleteRecordDialog"
import { showDiscardError } from "@/components/records/drafts/DiscardDialog"
import { EditorHeader } from "@/components/records/drafts/EditorHeader"
import { RestoredDraftNotice } from "@/components/records/drafts/RestoredDraftNotice"
import { Button } from "@/components/ui/Button"
import { ControlledTextField } from "@/components/ui/ControlledTextField"
import { ScrollScreen } from "@/components/ui/ScrollScreen"
import type { DeckFormValues } from "@/lib/decks/form"
import { useDeckForm } from "@/lib/decks/useDeckForm"
import type { DraftSession } from "@/lib/records/drafts/types"
import { MAX_DECK_NOTES_LENGTH } from "@/lib/records/schemas/deck"
import type { Deck } from "@/lib/records/types"
import { PackageCheck, Trash } from "@/lib/theme/icons"

import { CardCountField } from "./CardCountField"
import { CardSystemFields } from "./CardSystemFields"
import { CoverPreview } from "./CoverPreview"
import { DeckPhotoField } from "./DeckPhotoField"
import { NameFields, PurchaseFields } from "./DeckTextFields"
import { StatusField } from "./StatusField"
import { SuitNameFields } from "./SuitNameFields"
import { ThemesField } from "./ThemesField"

type DeckEditorProps = {
  session: DraftSession<DeckFormValues>
  onSaved: (deck: Deck) => void
  onDeleted: () => void
}

export function DeckEditor({ session, onSaved, onDeleted }: DeckEditorProps) {
  const { t } = useTranslation()
  const { form, draft, storedDeck, submitForm, markAsAcquired } = useDeckForm(session, onSaved)
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false)
  const isWished = useWatch({ control: form.control, name: "status" }) === "wished"
  const isNew = session.baseVersion === null
  const title = t(isNew ? "decks.editor.newTitle" : "decks.editor.editTitle")
  const openDeleteDialog = () => setIsDeleteDialogOpen(true)

  return (
    <ScrollScreen
      header={<EditorHeader title={title} draft={draft} onSave={submitForm} />}
      className="gap-4.5"
    >
      {session.isRestored && <RestoredDraftNotice />}
      {storedDeck && <CoverPreview form={form} storedDeck={storedDeck} />}
      <NameFields form={form} deckId={session.id} isNew={isNew} />
      {storedDeck?.content.status === "wished" ? (
        <Button
          variant="secondary"
          icon={PackageCheck}
          label={t("decks.editor.markAcquired")}
          isDisabled={draft.isTaskRunning}
          onPress={markAsAcquired}
        />
      ) : (
        <StatusField form={form} />
      )}
      {isWished && <PurchaseFields form={form} />}
      <CardSystemFields form={form} />
      <CardCountField form={form} />
      <SuitNameFields form={form} />
      <DeckPhotoField form={form} runWithStoredDraft={draft.runWithStoredDraft} />
      <ThemesField form={form} />
      <ControlledTextField
        control={form.control}
        name="notes"
        multiline
        label={t("decks.editor.notes")}
        placeholder={t("decks.editor.notesPlaceholder")}
        characterLimit={MAX_DECK_NOTES_LENGTH}
      />
      {!isWished && <PurchaseFields form={form} />}
      {storedDeck && (
        <Button
          variant="danger"
          icon={Trash}
          label={t("common.delete")}
          onPress={openDeleteDialog}
        />
      )}
      {storedDeck && isDeleteDialogOpen && (
        <DeleteRecordDialog
          record={storedDeck}
          onClose={() => setIsDeleteDialogOpen(false)}
          onDeleted={() => draft.discardDraft(onDeleted).catch(showDiscardError)}
        />
      )}
    </ScrollScreen>
  )
}

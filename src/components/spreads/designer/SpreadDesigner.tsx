import { useNavigation } from "@react-navigation/native"
import { useRef, type ComponentRef } from "react"
import { useTranslation } from "react-i18next"
import type { TextInput } from "react-native"

import { showDiscardError } from "@/components/records/drafts/DiscardDialog"
import { DraftGate } from "@/components/records/drafts/DraftGate"
import { EditorHeader } from "@/components/records/drafts/EditorHeader"
import { RestoredDraftNotice } from "@/components/records/drafts/RestoredDraftNotice"
import { ControlledTextField } from "@/components/ui/ControlledTextField"
import { ScrollScreen } from "@/components/ui/ScrollScreen"
import { showToast } from "@/components/ui/showToast"
import type { DraftSession } from "@/lib/records/drafts/types"
import { MAX_LABEL_LENGTH, MAX_NOTES_LENGTH } from "@/lib/records/schemas/reading"
import type { Spread } from "@/lib/records/types"
import {
  buildSpreadFormValues,
  useSpreadForm,
  type SpreadFormValues,
} from "@/lib/spreads/useSpreadForm"
import { playSuccessHaptic } from "@/lib/theme/haptics"
import { dismissKeyboard } from "@/lib/utils/dismissKeyboard"
import type { SpreadDesignerParams } from "@/navigation/routes"

import { DesignField } from "./DesignField"
import { DeleteSpreadButton, SpreadSyncNotices } from "./StoredSpreadControls"

type SpreadDesignerProps = SpreadDesignerParams & {
  /** Must leave the screen. */
  onSaved: (spread: Spread) => void
}

export function SpreadDesigner({ spreadId, source, onSaved }: SpreadDesignerProps) {
  return (
    <DraftGate<Spread, SpreadFormValues>
      recordType="spread"
      recordId={spreadId}
      buildValues={spread =>
        buildSpreadFormValues(
          spread?.content ?? { name: source?.customTypeLabel, layout: source?.layout },
        )
      }
    >
      {session => <DesignerForm session={session} onSaved={onSaved} />}
    </DraftGate>
  )
}

type DesignerFormProps = Pick<SpreadDesignerProps, "onSaved"> & {
  session: DraftSession<SpreadFormValues>
}

function DesignerForm({ session, onSaved }: DesignerFormProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const labelListRef = useRef<ComponentRef<typeof TextInput>>(null)
  const { form, draft, submitForm } = useSpreadForm(session, spread => {
    playSuccessHaptic()
    showToast(t("spreads.designer.success"))
    onSaved(spread)
  })
  const closeDesigner = () => draft.discardDraft(navigation.goBack).catch(showDiscardError)

  return (
    <ScrollScreen
      header={
        <EditorHeader title={t("spreads.designer.title")} draft={draft} onSave={submitForm} />
      }
      className="gap-2.5"
    >
      {session.isRestored && <RestoredDraftNotice />}
      <SpreadSyncNotices spreadId={session.id} onDeleted={closeDesigner} />
      <ControlledTextField
        control={form.control}
        name="name"
        variant="title"
        autoFocus={session.values.name === ""}
        enterKeyHint="next"
        label={t("spreads.name")}
        placeholder={t("spreads.namePlaceholder")}
        characterLimit={MAX_LABEL_LENGTH}
        submitBehavior="submit"
        onSubmitEditing={() =>
          labelListRef.current ? labelListRef.current.focus() : dismissKeyboard()
        }
      />
      <DesignField form={form} labelListRef={labelListRef} />
      <ControlledTextField
        control={form.control}
        name="notes"
        multiline
        label={t("reading.notes")}
        placeholder={t("spreads.designer.notesPlaceholder")}
        characterLimit={MAX_NOTES_LENGTH}
      />
      {session.baseVersion && (
        <DeleteSpreadButton spreadId={session.id} onDeleted={closeDesigner} />
      )}
    </ScrollScreen>
  )
}

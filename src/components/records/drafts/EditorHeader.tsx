import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { Notice } from "@/components/ui/Notice"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { showToast } from "@/components/ui/showToast"
import type { DraftStatus } from "@/lib/records/drafts/useDraft"

import { DiscardDialog, showDiscardError } from "./DiscardDialog"

type EditorHeaderProps = {
  title: string
  draft: DraftStatus
  /** Omit it if the editor has a save button of its own. */
  onSave?: () => void
}

/** Close, Save and a failed write, all of which stay visible while the form scrolls. */
export function EditorHeader({ title, draft, onSave }: EditorHeaderProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { isTaskRunning, hasSaveFailed, hasWriteFailed, discardGuard, keepForLater } = draft

  async function keepDraft() {
    if (await keepForLater()) showToast(t("drafts.close.kept"))
  }

  return (
    <>
      <ScreenHeader
        title={title}
        onClose={navigation.goBack}
        actions={
          onSave && (
            <Button
              size="compact"
              label={t("common.save")}
              isDisabled={isTaskRunning}
              onPress={onSave}
            />
          )
        }
      />
      {(hasSaveFailed || hasWriteFailed) && (
        <Notice
          variant="danger"
          body={t(`drafts.errors.${hasSaveFailed ? "saveFailed" : "writeFailed"}`)}
          className="mb-2"
        />
      )}
      <DiscardDialog
        {...discardGuard}
        onKeep={keepDraft}
        onConfirm={() => discardGuard.onConfirm().catch(showDiscardError)}
      />
    </>
  )
}

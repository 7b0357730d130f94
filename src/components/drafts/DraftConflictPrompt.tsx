import NotebookPen from "lucide-react-native/icons/notebook-pen"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { showToast } from "@/components/ui/showToast"
import { useDeleteDraft } from "@/lib/drafts/queries"
import type { DraftKey } from "@/lib/drafts/schema"

type DraftConflictPromptProps = {
  draftKey: DraftKey
  onResume: () => void
  onDiscarded: () => void
}

export function DraftConflictPrompt({ draftKey, onResume, onDiscarded }: DraftConflictPromptProps) {
  const { t } = useTranslation()
  const deletion = useDeleteDraft()

  function discardDraft() {
    deletion.mutate(draftKey, {
      onSuccess: () => onDiscarded(),
      onError: () => showToast(t("common.errorTitle"), "error"),
    })
  }

  return (
    <EmptyState
      icon={NotebookPen}
      title={t(`editor.draft.conflict.title.${draftKey.recordType}`)}
      body={t("editor.draft.conflict.body")}
      action={{ label: t("editor.draft.conflict.resume"), onPress: onResume }}
    >
      <Button variant="danger" label={t("editor.draft.conflict.discard")} onPress={discardDraft} />
    </EmptyState>
  )
}

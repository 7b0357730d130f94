import NotebookPen from "lucide-react-native/icons/notebook-pen"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { useDeleteDraft } from "@/lib/records/drafts/queries"
import type { DraftKey } from "@/lib/records/drafts/types"

import { showDiscardError } from "./DiscardDialog"

type DraftConflictPromptProps = {
  draftKey: DraftKey
  onResume: () => void
  onDiscarded: () => void
}

export function DraftConflictPrompt({ draftKey, onResume, onDiscarded }: DraftConflictPromptProps) {
  const { t } = useTranslation()
  const deletion = useDeleteDraft()

  function discardDraft() {
    deletion.mutate(draftKey, { onSuccess: () => onDiscarded(), onError: showDiscardError })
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

import { useMutation, type UseMutationResult } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"

import { showActionError, showActionToast, showToast } from "@/components/ui/showToast"
import { useDeleteRecords, useRestoreRecords } from "@/lib/journal/recentlyDeleted/queries"
import type { LiveRecord } from "@/lib/records/types"

/**
 * Deletes a record, or several of one type that show as one, and offers Undo in a toast. Pass the
 * versions that were on screen. The caller shows a failure.
 */
export function useDeleteWithUndo(): UseMutationResult<string[], Error, LiveRecord[]> {
  const { t } = useTranslation()
  const { mutateAsync: deleteRecords } = useDeleteRecords()
  const showUndoToast = useShowUndoToast()

  return useMutation({
    mutationFn: records => deleteRecords(records),
    onSuccess: (deletedIds, [record]) => {
      if (record) showUndoToast(t(`deletion.deleted.${record.recordType}`), deletedIds)
    },
  })
}

export function useShowUndoToast(): (message: string, deletedIds: string[]) => void {
  const { t } = useTranslation()
  const { mutateAsync: restoreRecords } = useRestoreRecords()

  return (message, deletedIds) =>
    showActionToast(message, {
      label: t("deletion.undo"),
      // Uses the promise, because the callbacks of `mutate` do not run once the screen has closed.
      onPress: () =>
        restoreRecords(deletedIds).then(() => showToast(t("deletion.restored")), showActionError),
    })
}

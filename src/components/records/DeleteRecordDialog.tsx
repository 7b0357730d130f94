import { useState } from "react"
import { useTranslation } from "react-i18next"

import { ConfirmDialog } from "@/components/ui/ConfirmDialog"
import { Notice } from "@/components/ui/Notice"
import { useConflictingRecord } from "@/lib/records/conflicts/queries"
import type { LiveRecord } from "@/lib/records/types"
import { isConflictCopy } from "@/lib/records/version"

import { useDeleteWithUndo } from "./useDeleteWithUndo"

type DeleteRecordDialogProps = {
  record: LiveRecord
  /** Further records that show as one with `record`, and are deleted with it. */
  duplicates?: LiveRecord[]
  onClose: () => void
  onDeleted: () => void
}

/** Mount it only while it is open. */
export function DeleteRecordDialog({
  record,
  duplicates = [],
  onClose,
  onDeleted,
}: DeleteRecordDialogProps) {
  const { t } = useTranslation()
  // A pull may replace `record` while the dialog is open. Basing the deletion on the version that
  // the user saw lets the server keep the other device's edit.
  const [baseRecord] = useState(record)
  const { mutate: deleteRecords, isPending, isError } = useDeleteWithUndo()
  const { data: otherRecord } = useConflictingRecord(baseRecord)
  const subject = isConflictCopy(baseRecord) && otherRecord ? "copy" : baseRecord.recordType

  function handleSuccess() {
    onClose()
    onDeleted()
  }

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={t(`deletion.confirmation.titles.${subject}`)}
      body={t("deletion.confirmation.body", {
        effect: t(`deletion.confirmation.effects.${subject}`),
      })}
      confirmLabel={t(`deletion.confirmation.actions.${subject}`)}
      isLoading={isPending}
      onConfirm={() => deleteRecords([baseRecord, ...duplicates], { onSuccess: handleSuccess })}
      onClose={onClose}
    >
      {isError && <Notice variant="danger" body={t("common.actionFailed")} />}
    </ConfirmDialog>
  )
}

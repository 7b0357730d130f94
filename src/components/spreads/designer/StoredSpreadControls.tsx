import { useState } from "react"
import { useTranslation } from "react-i18next"

import { DeleteRecordDialog } from "@/components/records/DeleteRecordDialog"
import { RecordSyncNotices } from "@/components/records/RecordSyncNotices"
import { Button } from "@/components/ui/Button"
import type { Spread } from "@/lib/records/types"
import { useRecordsOfSpread } from "@/lib/spreads/queries"
import { Trash } from "@/lib/theme/icons"

type StoredSpreadProps = { spreadId: string; onDeleted: () => void }

export function SpreadSyncNotices({ spreadId, onDeleted }: StoredSpreadProps) {
  const { data: records } = useRecordsOfSpread(spreadId)
  const [dialogRecord, setDialogRecord] = useState<Spread | null>(null)
  const record = records?.find(({ id }) => id === spreadId)

  return (
    <>
      {record && <RecordSyncNotices record={record} onDelete={() => setDialogRecord(record)} />}
      {dialogRecord && (
        <DeleteRecordDialog
          record={dialogRecord}
          onClose={() => setDialogRecord(null)}
          onDeleted={onDeleted}
        />
      )}
    </>
  )
}

export function DeleteSpreadButton({ spreadId, onDeleted }: StoredSpreadProps) {
  const { t } = useTranslation()
  const { data: records = [] } = useRecordsOfSpread(spreadId)
  // A copy, because the deletion empties `records` while the dialog is still open.
  const [[record, ...duplicates], setDialogRecords] = useState<Spread[]>([])

  return (
    <>
      {records.length > 0 && (
        <Button
          variant="danger"
          icon={Trash}
          label={t("common.delete")}
          onPress={() => setDialogRecords(records)}
          className="mt-2"
        />
      )}
      {record && (
        <DeleteRecordDialog
          record={record}
          duplicates={duplicates}
          onClose={() => setDialogRecords([])}
          onDeleted={onDeleted}
        />
      )}
    </>
  )
}

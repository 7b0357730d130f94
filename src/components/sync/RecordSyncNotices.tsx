import { useTranslation } from "react-i18next"

import { Notice } from "@/components/ui/Notice"
import { useRefusal } from "@/lib/sync/queries"
import type { LiveRecord } from "@/lib/sync/schema"

import { ConflictNotice } from "./ConflictNotice"
import { describeRefusal } from "./describeRefusal"
import { useRetryAction } from "./useRetryAction"

type RecordSyncNoticesProps = {
  record: LiveRecord
  /** Asks for confirmation and deletes `record`. */
  onDelete: () => void
}

export function RecordSyncNotices({ record, onDelete }: RecordSyncNoticesProps) {
  const { t } = useTranslation()
  const { data: refusal } = useRefusal(record)
  const retryAction = useRetryAction(record.ownerId)

  return (
    <>
      {refusal && (
        <Notice
          variant="danger"
          title={t("sync.refusal.title")}
          body={describeRefusal(refusal, t)}
          action={retryAction}
        />
      )}
      <ConflictNotice record={record} onDelete={onDelete} />
    </>
  )
}

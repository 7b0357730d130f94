import { useTranslation } from "react-i18next"

import { Notice } from "@/components/ui/Notice"
import { useRefusal } from "@/lib/sync/queries"

import { ConflictNotice, type ConflictNoticeProps } from "./ConflictNotice"
import { describeRefusal } from "./describeRefusal"
import { useRetryAction } from "./useRetryAction"

export function RecordSyncNotices({ record, ...conflictActions }: ConflictNoticeProps) {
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
      <ConflictNotice record={record} {...conflictActions} />
    </>
  )
}

import { useTranslation } from "react-i18next"

import { Notice } from "@/components/ui/Notice"
import { useRejection } from "@/lib/account/sync/queries"

import { ConflictNotice, type ConflictNoticeProps } from "./ConflictNotice"
import { describeRejection } from "./describeRejection"
import { useRetryAction } from "./useRetryAction"

export function RecordSyncNotices({ record, onDelete }: ConflictNoticeProps) {
  const { t } = useTranslation()
  const { data: rejection } = useRejection(record)
  const retryAction = useRetryAction(record.ownerId)

  return (
    <>
      {rejection && (
        <Notice
          variant="danger"
          title={t("sync.rejection.title")}
          body={describeRejection(rejection, t)}
          action={retryAction}
        />
      )}
      <ConflictNotice record={record} onDelete={onDelete} />
    </>
  )
}

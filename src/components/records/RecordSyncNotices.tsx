import { useTranslation } from "react-i18next"

import { Notice } from "@/components/ui/Notice"
import { useRejection } from "@/lib/account/sync/queries"
import type { LiveRecord } from "@/lib/records/types"

import { ConflictNotice, type ConflictNoticeProps } from "./ConflictNotice"
import { describeRejection, useRetryAction } from "./rejections"

export function RecordSyncNotices({ record, onDelete }: ConflictNoticeProps) {
  return (
    <>
      <RejectionNotice records={[record]} />
      <ConflictNotice record={record} onDelete={onDelete} />
    </>
  )
}

type RejectionNoticeProps = { records: LiveRecord[] }

export function RejectionNotice({ records }: RejectionNoticeProps) {
  const { t } = useTranslation()
  const { data: rejection } = useRejection(records)
  const retryAction = useRetryAction()

  if (!rejection) return null

  return (
    <Notice
      variant="danger"
      title={t("sync.rejection.title")}
      body={describeRejection(rejection, t)}
      action={retryAction}
    />
  )
}

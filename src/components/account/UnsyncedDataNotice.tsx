import { useTranslation } from "react-i18next"

import { Notice } from "@/components/ui/Notice"
import { useSyncSummary } from "@/lib/sync/queries"

import { describeCounts } from "./describeCounts"

type UnsyncedDataNoticeProps = { willBeRemoved: boolean }

export function UnsyncedDataNotice({ willBeRemoved }: UnsyncedDataNoticeProps) {
  const { t } = useTranslation()
  const { data: summary } = useSyncSummary()
  if (!summary) return null

  const changeCount = summary.pending.recordCount + summary.failed.recordCount
  const photoCount = summary.pending.photoCount + summary.failed.photoCount
  if (changeCount + photoCount === 0) return null

  return (
    <Notice
      variant={willBeRemoved ? "danger" : "info"}
      title={t("account.removal.unsynced", {
        records: describeCounts({ changeCount, photoCount }, t),
      })}
      body={t(willBeRemoved ? "account.removal.losesUnsynced" : "account.removal.keepsUnsynced")}
    />
  )
}

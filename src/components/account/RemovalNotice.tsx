import { useTranslation } from "react-i18next"

import { Notice } from "@/components/ui/Notice"
import type { SessionEndAction } from "@/lib/auth/queries"
import { useSyncSummary } from "@/lib/sync/queries"

import { describeCounts } from "./describeCounts"

type RemovalNoticeProps = { action: SessionEndAction; shouldRemoveJournal: boolean }

/** States what happens to the journal on this device, and how much of it is unsynced. */
export function RemovalNotice({ action, shouldRemoveJournal }: RemovalNoticeProps) {
  const { t } = useTranslation()
  const { data: summary } = useSyncSummary()
  const changeCount = summary && summary.pending.recordCount + summary.failed.recordCount
  const photoCount = summary && summary.pending.photoCount + summary.failed.photoCount
  const records = describeCounts({ changeCount, photoCount }, t)

  return (
    <Notice
      variant={shouldRemoveJournal ? "danger" : "info"}
      title={records ? t("account.removal.unsynced", { records }) : undefined}
      body={t(shouldRemoveJournal ? `account.${action}.removal` : "account.removal.declined")}
    />
  )
}

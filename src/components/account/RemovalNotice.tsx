import { useTranslation } from "react-i18next"

import { Notice } from "@/components/ui/Notice"
import type { SessionEndAction } from "@/lib/account/queries"
import { useSyncSummary } from "@/lib/account/sync/queries"
import type { SyncSummary } from "@/lib/account/sync/summary"

import { describeCounts } from "./describeCounts"

type RemovalNoticeProps = {
  action: SessionEndAction
  isExpired: boolean
  shouldRemoveJournal: boolean
}

/** States what happens to the journal on this device, and what an unfinished sync would lose. */
export function RemovalNotice({ action, isExpired, shouldRemoveJournal }: RemovalNoticeProps) {
  const { t } = useTranslation()
  const { data: summary } = useSyncSummary()

  function describeUnsynced({ pending, failed, draftCount }: SyncSummary): string | undefined {
    const changeCount = pending.recordCount + failed.recordCount
    const photoCount = pending.photoCount + failed.photoCount
    const records = describeCounts({ changeCount, photoCount, draftCount }, t)
    return records ? t("account.removal.unsynced", { records }) : undefined
  }

  const isDownloadIncomplete = summary && (!summary.completedAt || summary.absentPhotoCount > 0)
  if (action === "deleteAccount" && !shouldRemoveJournal && isDownloadIncomplete) {
    return <Notice variant="danger" body={t("account.removal.incomplete")} />
  }

  // After an expiry, the server may have lost the account.
  const removalKey = isExpired
    ? "account.removal.unverified"
    : (`account.${action}.removal` as const)

  return (
    <Notice
      variant={shouldRemoveJournal ? "danger" : "info"}
      title={action === "signOut" && summary ? describeUnsynced(summary) : undefined}
      body={t(shouldRemoveJournal ? removalKey : `account.${action}.retention`)}
    />
  )
}

import { useTranslation } from "react-i18next"

import { ReadingsEmptyState } from "@/components/readings/ReadingsEmptyState"
import { useIsFirstSyncPending } from "@/lib/account/sync/queries"

export function EmptyJournal() {
  const { t } = useTranslation()
  const isFirstSyncPending = useIsFirstSyncPending()

  return (
    <ReadingsEmptyState
      title={t(isFirstSyncPending ? "sync.awaitingReadings" : "journal.empty.title")}
      body={t("journal.empty.body")}
      actionLabel={t("journal.empty.action")}
    />
  )
}

import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { Notice } from "@/components/ui/Notice"
import { countRecords } from "@/lib/dataTransfer/backup/contentCounts"
import { useChangeCounts } from "@/lib/dataTransfer/backup/queries"
import type { ValidatedBackup } from "@/lib/dataTransfer/backup/validateBackup"
import { Check } from "@/lib/theme/icons"
import { useDateFormatter } from "@/lib/time/useDateFormatter"

import { TaskLayout } from "../TaskLayout"
import { ChangeCountList, hasChanges } from "./ChangeCountList"
import { ContentCountsPanel } from "./ContentCountsPanel"

type RestoreReviewProps = { backup: ValidatedBackup; onConfirm: () => void; onClose: () => void }

export function RestoreReview({ backup, onConfirm, onClose }: RestoreReviewProps) {
  const { t } = useTranslation()
  const { formatDate } = useDateFormatter()
  const date = formatDate(backup.createdAt, "dayMonthYear")
  const counts = { ...countRecords(backup.records), photoCount: backup.photoEntriesById.size }
  const { data: changeCounts } = useChangeCounts(backup)
  const footer = <Button label={t("exporting.restore.confirm")} onPress={onConfirm} />

  return (
    <TaskLayout onClose={onClose} footer={footer}>
      <EmptyState
        illustration={<ContentCountsPanel counts={counts} />}
        title={t("exporting.restore.reviewTitle", { date })}
        body={t("exporting.restore.reviewBody")}
        className="py-1"
      />
      {changeCounts && <ChangeCountList counts={changeCounts} />}
      {changeCounts && !hasChanges(changeCounts) && (
        <Notice icon={Check} body={t("exporting.restore.unchangedBody")} />
      )}
    </TaskLayout>
  )
}

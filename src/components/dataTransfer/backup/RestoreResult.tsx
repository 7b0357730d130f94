import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { Notice } from "@/components/ui/Notice"
import type { RestoreOutcome } from "@/lib/dataTransfer/backup/queries"
import { Check, Feather } from "@/lib/theme/icons"

import { DormantImportNotice } from "../DormantImportNotice"
import { MissingPhotosNotice } from "../MissingPhotosNotice"
import { TaskLayout } from "../TaskLayout"
import { ChangeCountList, hasChanges } from "./ChangeCountList"
import { ContentCountsPanel } from "./ContentCountsPanel"

type RestoreResultProps = { outcome: RestoreOutcome; onClose: () => void }

export function RestoreResult({ outcome, onClose }: RestoreResultProps) {
  const { t } = useTranslation()
  const hasAdditions = outcome.changeCounts.new + outcome.photoCount > 0
  const keyPrefix = hasAdditions || hasChanges(outcome.changeCounts) ? "result" : "unchanged"

  return (
    <TaskLayout onClose={onClose} footer={<Button label={t("common.done")} onPress={onClose} />}>
      <EmptyState
        illustration={hasAdditions && <ContentCountsPanel counts={outcome} />}
        icon={hasAdditions ? undefined : Check}
        title={t(`exporting.restore.${keyPrefix}Title`)}
        body={t(`exporting.restore.${keyPrefix}Body`)}
        className="py-1"
      />
      <ChangeCountList counts={{ ...outcome.changeCounts, new: 0 }} />
      <MissingPhotosNotice count={outcome.missingPhotoCount} source="backup" />
      <DormantImportNotice count={outcome.dormantCount} stage="result" />
      {outcome.isProfileRestored && <Notice icon={Feather} body={t("exporting.restore.profile")} />}
    </TaskLayout>
  )
}

import Check from "lucide-react-native/icons/check"
import Feather from "lucide-react-native/icons/feather"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { Notice } from "@/components/ui/Notice"
import type { RestoreOutcome } from "@/lib/dataTransfer/backup/queries"

import { DormantImportNotice } from "../DormantImportNotice"
import { MissingPhotosNotice } from "../MissingPhotosNotice"
import { TaskLayout } from "../TaskLayout"
import { ContentCountsPanel } from "./ContentCountsPanel"

type RestoreResultProps = { outcome: RestoreOutcome; onClose: () => void }

export function RestoreResult({ outcome, onClose }: RestoreResultProps) {
  const { t } = useTranslation()
  const hasAdditions = outcome.readingCount + outcome.deckCount + outcome.photoCount > 0

  return (
    <TaskLayout onClose={onClose} footer={<Button label={t("common.done")} onPress={onClose} />}>
      {hasAdditions ? (
        <EmptyState
          illustration={<ContentCountsPanel counts={outcome} />}
          title={t("exporting.restore.resultTitle")}
          body={t("exporting.restore.resultBody")}
          className="py-1"
        />
      ) : (
        <EmptyState
          icon={Check}
          title={t("exporting.restore.unchangedTitle")}
          body={t("exporting.restore.unchangedBody")}
        />
      )}
      <MissingPhotosNotice count={outcome.missingPhotoCount} source="backup" />
      <DormantImportNotice count={outcome.dormantCount} stage="result" />
      {outcome.isProfileRestored && <Notice icon={Feather} body={t("exporting.restore.profile")} />}
    </TaskLayout>
  )
}

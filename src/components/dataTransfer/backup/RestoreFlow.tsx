import { useTranslation } from "react-i18next"

import { useRestoreBackup } from "@/lib/dataTransfer/backup/queries"
import type { ValidatedBackup } from "@/lib/dataTransfer/backup/validateBackup"
import type { TaskState } from "@/lib/utils/useCancellableTask"

import { TaskFailure } from "../TaskFailure"
import { TaskProgress } from "../TaskProgress"
import { RestoreRejection } from "./RestoreRejection"
import { RestoreResult } from "./RestoreResult"
import { RestoreReview } from "./RestoreReview"

type RestoreFlowProps = {
  validation: TaskState<ValidatedBackup>
  onPickFile: () => void
  /** Called when the result is closed. The default closes the flow. */
  onComplete?: () => void
}

export function RestoreFlow({ validation, onPickFile, onComplete }: RestoreFlowProps) {
  const { t } = useTranslation()
  const task = useRestoreBackup()
  const { result: backup, error, reset: closeFlow } = validation

  if (error) return <RestoreRejection error={error} onPickFile={onPickFile} onClose={closeFlow} />
  if (!backup) return <TaskProgress task={validation} title={t("exporting.restore.validation")} />
  if (task.status === "idle") {
    return (
      <RestoreReview backup={backup} onConfirm={() => task.start(backup)} onClose={closeFlow} />
    )
  }
  if (task.error) return <TaskFailure task={task} title={t("exporting.restore.failure")} />
  if (!task.result) return <TaskProgress task={task} title={t("exporting.restore.progress")} />
  return <RestoreResult outcome={task.result} onClose={onComplete ?? closeFlow} />
}

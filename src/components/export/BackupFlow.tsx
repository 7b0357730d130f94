import { useTranslation } from "react-i18next"

import { BackupError } from "@/lib/backup/BackupError"
import type { BackupFile } from "@/lib/backup/writeBackup"
import type { TaskState } from "@/lib/export/useCancellableTask"

import { ContentCountsPanel } from "./ContentCountsPanel"
import { ExportResult } from "./ExportResult"
import { TaskFailure } from "./TaskFailure"
import { TaskProgress } from "./TaskProgress"

type BackupFlowProps = { task: TaskState<BackupFile> }

export function BackupFlow({ task }: BackupFlowProps) {
  const { t } = useTranslation()

  if (task.error) {
    const body = task.error instanceof BackupError ? t("exporting.backup.tooLarge") : undefined
    return <TaskFailure task={task} title={t("exporting.backup.failure")} body={body} />
  }
  if (!task.result) return <TaskProgress task={task} title={t("exporting.backup.progress")} />
  return (
    <ExportResult
      file={task.result}
      title={t("exporting.backup.readyTitle")}
      body={t("exporting.backup.readyBody")}
      illustration={<ContentCountsPanel counts={task.result} />}
      onClose={task.reset}
    />
  )
}

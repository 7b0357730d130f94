import { useTranslation } from "react-i18next"

import type { BackupFile } from "@/lib/dataTransfer/backup/writeBackup"
import { BackupError } from "@/lib/dataTransfer/BackupError"
import { getRecordedTime } from "@/lib/time/localTime"
import { useDateFormatter } from "@/lib/time/useDateFormatter"
import type { TaskState } from "@/lib/utils/useCancellableTask"

import { ExportResult } from "../ExportResult"
import { TaskFailure } from "../TaskFailure"
import { TaskProgress } from "../TaskProgress"
import { ContentCountsPanel } from "./ContentCountsPanel"

type BackupFlowProps = { task: TaskState<BackupFile> }

export function BackupFlow({ task }: BackupFlowProps) {
  const { t } = useTranslation()
  const { formatDate } = useDateFormatter()

  function describeError({ code, location }: BackupError): string {
    const record = location?.record
    if (!record)
      return t(
        code === "invalid_journal"
          ? "exporting.backup.invalidProfile"
          : "exporting.backup.tooLarge",
      )
    const name =
      record.recordType === "reading"
        ? formatDate(getRecordedTime(record.content), "dayMonthYear")
        : record.content.name
    return t("exporting.backup.invalidRecord", { name })
  }

  if (task.error) {
    const body = task.error instanceof BackupError ? describeError(task.error) : undefined
    return <TaskFailure task={task} title={t("exporting.backup.failure")} body={body} />
  }
  if (!task.result) return <TaskProgress task={task} title={t("exporting.backup.progress")} />
  return (
    <ExportResult
      files={[task.result]}
      title={t("exporting.backup.readyTitle")}
      body={t("exporting.backup.readyBody")}
      illustration={<ContentCountsPanel counts={task.result} />}
      onClose={task.reset}
    />
  )
}

import { useTranslation } from "react-i18next"

import { DecorativeCardFan } from "@/components/cards/CardFan"
import type { SpreadsheetFile } from "@/lib/dataTransfer/spreadsheet/readingsCsv"
import type { TaskState } from "@/lib/utils/useCancellableTask"

import { ExportResult } from "../ExportResult"
import { TaskFailure } from "../TaskFailure"
import { TaskProgress } from "../TaskProgress"

type SpreadsheetExportFlowProps = { task: TaskState<SpreadsheetFile> }

export function SpreadsheetExportFlow({ task }: SpreadsheetExportFlowProps) {
  const { t } = useTranslation()

  if (task.error) return <TaskFailure task={task} title={t("importing.export.failure")} />
  if (!task.result) return <TaskProgress task={task} title={t("importing.export.progress")} />
  return (
    <ExportResult
      files={[task.result]}
      title={t("importing.export.readyTitle")}
      body={t("importing.export.readyBody", { count: task.result.readingCount })}
      illustration={<DecorativeCardFan cardWidth={80} />}
      onClose={task.reset}
    />
  )
}

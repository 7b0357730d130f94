import { useTranslation } from "react-i18next"

import type { ExportedFile } from "@/lib/dataTransfer/exportedFile"
import { useIsShortScreen } from "@/lib/theme/layout"
import type { TaskState } from "@/lib/utils/useCancellableTask"

import { ExportResult } from "../ExportResult"
import { TaskFailure } from "../TaskFailure"
import { TaskProgress } from "../TaskProgress"
import { CoverPreview } from "./CoverPreview"

type PdfFlowProps = { task: TaskState<ExportedFile[]> }

export function PdfFlow({ task }: PdfFlowProps) {
  const { t } = useTranslation()
  const isShortScreen = useIsShortScreen()
  const illustration = <CoverPreview size={isShortScreen ? "small" : "large"} />

  if (task.error) return <TaskFailure task={task} title={t("exporting.pdf.failure")} />
  if (!task.result) {
    return (
      <TaskProgress task={task} title={t("exporting.pdf.progress")} illustration={illustration} />
    )
  }
  return (
    <ExportResult
      files={task.result}
      title={t("exporting.pdf.readyTitle")}
      body={t("exporting.pdf.readyBody", { count: task.result.length })}
      illustration={illustration}
      onClose={task.reset}
    />
  )
}

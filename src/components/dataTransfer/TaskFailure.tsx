import { useTranslation } from "react-i18next"

import { ErrorState } from "@/components/ui/ErrorState"
import type { TaskState } from "@/lib/utils/useCancellableTask"

import { TaskLayout } from "./TaskLayout"

type TaskFailureProps = { task: TaskState<unknown>; title: string; body?: string }

export function TaskFailure({ task, title, body }: TaskFailureProps) {
  const { t } = useTranslation()

  return (
    <TaskLayout onClose={task.reset}>
      <ErrorState title={title} body={body ?? t("exporting.failureBody")} onRetry={task.retry} />
    </TaskLayout>
  )
}

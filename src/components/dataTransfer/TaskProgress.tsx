import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { DecorativeCardFan } from "@/components/cards/CardFan"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { ProgressBar } from "@/components/ui/ProgressBar"
import type { TaskState } from "@/lib/utils/useCancellableTask"

import { TaskLayout } from "./TaskLayout"

type TaskProgressProps = { task: TaskState<unknown>; title: string; illustration?: ReactNode }

export function TaskProgress({ task, title, illustration }: TaskProgressProps) {
  const { t } = useTranslation()
  const footer = <Button label={t("common.cancel")} variant="secondary" onPress={task.reset} />

  return (
    <TaskLayout onClose={task.reset} footer={footer}>
      <EmptyState
        illustration={illustration ?? <DecorativeCardFan cardWidth={80} />}
        title={title}
        body={t("exporting.keepOpen")}
      >
        <ProgressBar progress={task.progress} label={title} />
      </EmptyState>
    </TaskLayout>
  )
}

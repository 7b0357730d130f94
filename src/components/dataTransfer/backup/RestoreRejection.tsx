import { useTranslation } from "react-i18next"

import { EmptyState } from "@/components/ui/EmptyState"
import { Notice } from "@/components/ui/Notice"
import { BackupError } from "@/lib/dataTransfer/BackupError"
import { FileArchive } from "@/lib/theme/icons"

import { TaskLayout } from "../TaskLayout"

type RestoreRejectionProps = { error: Error; onPickFile: () => void; onClose: () => void }

export function RestoreRejection({ error, onPickFile, onClose }: RestoreRejectionProps) {
  const { t } = useTranslation()
  const backupError = error instanceof BackupError ? error : null
  const code = backupError?.code ?? "unreadable"
  const { recordNumber, fieldPath } = backupError?.location ?? {}

  return (
    <TaskLayout onClose={onClose}>
      <EmptyState
        icon={FileArchive}
        title={t(`exporting.rejections.${code}.title`)}
        body={t(`exporting.rejections.${code}.body`, { recordNumber })}
        action={{ label: t("importing.pickAnotherFile"), onPress: onPickFile }}
      />
      {fieldPath ? <Notice body={t("exporting.restore.rejectedField", { fieldPath })} /> : null}
    </TaskLayout>
  )
}

import { useTranslation } from "react-i18next"

import { showToast } from "@/components/ui/showToast"
import { usePickBackupFile, useValidateBackup } from "@/lib/dataTransfer/backup/queries"
import type { ValidatedBackup } from "@/lib/dataTransfer/backup/validateBackup"
import type { InputFile } from "@/lib/services"
import type { Task } from "@/lib/utils/useCancellableTask"

type BackupPicker = {
  /** Show `RestoreFlow` unless it is idle. */
  validation: Task<InputFile, ValidatedBackup>
  isPicking: boolean
  pickBackup: () => void
}

export function useBackupPicker(): BackupPicker {
  const { t } = useTranslation()
  const validation = useValidateBackup()
  const { mutate: pickFile, isPending: isPicking } = usePickBackupFile()

  function pickBackup(): void {
    pickFile(undefined, {
      onSuccess: file => file && validation.start(file),
      onError: () => showToast(t("exporting.rejections.unreadable.title"), "error"),
    })
  }

  return { validation, isPicking, pickBackup }
}

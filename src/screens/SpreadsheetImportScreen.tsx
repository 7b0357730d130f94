import { useState } from "react"

import { RestoreFlow } from "@/components/dataTransfer/backup/RestoreFlow"
import { ImportFlow } from "@/components/dataTransfer/spreadsheet/ImportFlow"
import { ImportIntroduction } from "@/components/dataTransfer/spreadsheet/ImportIntroduction"
import { ImportRejection } from "@/components/dataTransfer/spreadsheet/ImportRejection"
import { useValidateBackup } from "@/lib/dataTransfer/backup/queries"
import { isBackupFile } from "@/lib/dataTransfer/backup/validateBackup"
import { usePickSpreadsheet, type Spreadsheet } from "@/lib/dataTransfer/spreadsheet/queries"

export function SpreadsheetImportScreen() {
  const [spreadsheet, setSpreadsheet] = useState<Spreadsheet | null>(null)
  const validation = useValidateBackup()
  const {
    mutate: pickSpreadsheet,
    error,
    isPending,
  } = usePickSpreadsheet(async file => {
    const isBackup = await isBackupFile(file)
    if (isBackup) validation.start(file)
    else validation.reset()
    return isBackup
  })

  function pickFile() {
    pickSpreadsheet(undefined, {
      onSuccess: pickedSpreadsheet => setSpreadsheet(pickedSpreadsheet ?? spreadsheet),
    })
  }

  if (validation.status !== "idle")
    return <RestoreFlow validation={validation} onPickFile={pickFile} />
  if (error) return <ImportRejection error={error} onPickFile={pickFile} />
  if (!spreadsheet) return <ImportIntroduction isPicking={isPending} onPickFile={pickFile} />
  return (
    <ImportFlow
      key={spreadsheet.id}
      spreadsheet={spreadsheet}
      isPicking={isPending}
      onPickFile={pickFile}
    />
  )
}

import { useState } from "react"

import { ImportFlow } from "@/components/dataTransfer/spreadsheet/ImportFlow"
import { ImportIntroduction } from "@/components/dataTransfer/spreadsheet/ImportIntroduction"
import { ImportRejection } from "@/components/dataTransfer/spreadsheet/ImportRejection"
import { usePickSpreadsheet, type Spreadsheet } from "@/lib/dataTransfer/spreadsheet/queries"

export function SpreadsheetImportScreen() {
  const [spreadsheet, setSpreadsheet] = useState<Spreadsheet | null>(null)
  const { mutate: pickSpreadsheet, error, isPending } = usePickSpreadsheet()

  function pickFile() {
    pickSpreadsheet(undefined, {
      onSuccess: pickedSpreadsheet => setSpreadsheet(pickedSpreadsheet ?? spreadsheet),
    })
  }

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

import { useState } from "react"

import { ImportFlow } from "@/components/import/ImportFlow"
import { ImportIntroduction } from "@/components/import/ImportIntroduction"
import { ImportRefusal } from "@/components/import/ImportRefusal"
import { usePickSpreadsheet, type Spreadsheet } from "@/lib/import/queries"

export function SpreadsheetImportScreen() {
  const [spreadsheet, setSpreadsheet] = useState<Spreadsheet | null>(null)
  const { mutate: pickSpreadsheet, error, isPending } = usePickSpreadsheet()

  function pickFile() {
    pickSpreadsheet(undefined, {
      onSuccess: pickedSpreadsheet => setSpreadsheet(pickedSpreadsheet ?? spreadsheet),
    })
  }

  if (error) return <ImportRefusal error={error} onPickFile={pickFile} />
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

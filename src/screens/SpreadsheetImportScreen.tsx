import { ImportFlow } from "@/components/import/ImportFlow"
import { ImportIntroduction } from "@/components/import/ImportIntroduction"
import { ImportRefusal } from "@/components/import/ImportRefusal"
import { usePickSpreadsheet } from "@/lib/import/queries"

export function SpreadsheetImportScreen() {
  const { data: spreadsheet, error, isPending, mutate: pickFile } = usePickSpreadsheet()

  if (error) return <ImportRefusal error={error} onPickFile={pickFile} />
  if (!spreadsheet) return <ImportIntroduction isPicking={isPending} onPickFile={pickFile} />
  return <ImportFlow key={spreadsheet.id} spreadsheet={spreadsheet} onPickFile={pickFile} />
}

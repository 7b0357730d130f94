import { useState } from "react"

import type { ParsedReading } from "@/lib/dataTransfer/spreadsheet/format/types"
import type { ImportChoices } from "@/lib/dataTransfer/spreadsheet/preview"
import {
  useImportPreview,
  useImportReadings,
  type Spreadsheet,
} from "@/lib/dataTransfer/spreadsheet/queries"
import { playSuccessHaptic } from "@/lib/theme/haptics"

import { DateOrderQuestion } from "./DateOrderQuestion"
import { ImportLoading } from "./ImportLoading"
import { ImportProgress } from "./ImportProgress"
import { ImportRejection } from "./ImportRejection"
import { ImportResult } from "./ImportResult"
import { ImportReview } from "./ImportReview"

type ImportFlowProps = { spreadsheet: Spreadsheet; isPicking: boolean; onPickFile: () => void }

/** The steps after a file is picked. The user's choices outlast a failed import and Undo. */
export function ImportFlow({ spreadsheet, isPicking, onPickFile }: ImportFlowProps) {
  const [choices, setChoices] = useState<ImportChoices>({})
  const [progress, setProgress] = useState(0)
  const {
    data: preview,
    error,
    isPlaceholderData,
  } = useImportPreview(spreadsheet, choices, setProgress)
  const importMutation = useImportReadings()

  function startImport(readings: ParsedReading[]) {
    setProgress(0)
    importMutation.mutate({ readings, onProgress: setProgress }, { onSuccess: playSuccessHaptic })
  }

  if (error) return <ImportRejection error={error} onPickFile={onPickFile} />
  if (!preview || (preview.isDateOrderAmbiguous && isPlaceholderData)) {
    return <ImportLoading fileName={spreadsheet.name} progress={progress} />
  }
  if (importMutation.isPending)
    return <ImportProgress readings={preview.readings} progress={progress} />
  if (importMutation.isSuccess) {
    return (
      <ImportResult
        preview={preview}
        versions={importMutation.data}
        onUndone={importMutation.reset}
      />
    )
  }
  if (preview.isDateOrderAmbiguous && preview.ambiguousDate) {
    return (
      <DateOrderQuestion
        date={preview.ambiguousDate}
        onChange={dateOrder => setChoices({ ...choices, dateOrder })}
      />
    )
  }
  return (
    <ImportReview
      fileName={spreadsheet.name}
      preview={preview}
      choices={choices}
      isUpdating={isPlaceholderData || isPicking}
      hasFailed={importMutation.isError}
      onChangeChoices={setChoices}
      onImport={() => startImport(preview.allReadings)}
      onPickFile={onPickFile}
    />
  )
}

import { useState } from "react"

import type { ImportChoices, ImportRequest } from "@/lib/dataTransfer/spreadsheet/format/types"
import {
  useImportPreview,
  useImportReadings,
  type Spreadsheet,
} from "@/lib/dataTransfer/spreadsheet/queries"
import { playSuccessHaptic } from "@/lib/theme/haptics"

import { ImportLoading } from "./ImportLoading"
import { ImportProgress } from "./ImportProgress"
import { ImportQuestionStep } from "./ImportQuestionStep"
import { ImportRejection } from "./ImportRejection"
import { ImportResult } from "./ImportResult"
import { ImportReview } from "./ImportReview"

type ImportFlowProps = { spreadsheet: Spreadsheet; isPicking: boolean; onPickFile: () => void }

/** The steps after a file is picked. The user's choices outlast a failed import and Undo. */
export function ImportFlow({ spreadsheet, isPicking, onPickFile }: ImportFlowProps) {
  const [choices, setChoices] = useState<ImportChoices>({})
  const [replacedMutationIds, setReplacedMutationIds] = useState(new Set<string>())
  const [progress, setProgress] = useState(0)
  const {
    data: preview,
    error,
    isFetching,
    refetch,
  } = useImportPreview(spreadsheet, choices, setProgress)
  const importMutation = useImportReadings()

  function startImport(request: ImportRequest) {
    setProgress(0)
    importMutation.mutate(
      { ...request, replacedMutationIds, onProgress: setProgress },
      { onSuccess: playSuccessHaptic },
    )
  }

  function returnToReview() {
    importMutation.reset()
    // Undo gave the updated readings new versions.
    void refetch()
  }

  if (error) return <ImportRejection error={error} onPickFile={onPickFile} />
  if (!preview || (preview.missingChoice && isFetching)) {
    return <ImportLoading fileName={spreadsheet.name} progress={progress} />
  }
  if (importMutation.isPending)
    return <ImportProgress readings={preview.readings} progress={progress} />
  if (importMutation.isSuccess) {
    return (
      <ImportResult preview={preview} versions={importMutation.data} onUndone={returnToReview} />
    )
  }
  if (preview.missingChoice) {
    return (
      <ImportQuestionStep
        preview={preview}
        onAnswer={answer => setChoices({ ...choices, ...answer })}
      />
    )
  }
  return (
    <ImportReview
      fileName={spreadsheet.name}
      preview={preview}
      choices={choices}
      isUpdating={isFetching || isPicking}
      hasFailed={importMutation.isError}
      onChangeChoices={setChoices}
      replacedIds={replacedMutationIds}
      onChangeReplacedIds={setReplacedMutationIds}
      onImport={() => startImport(preview.request)}
      onPickFile={onPickFile}
    />
  )
}

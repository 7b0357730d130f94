import type { ReactNode } from "react"

import { ReadingFormContext } from "@/lib/editor/context"
import type { ReadingFormValues } from "@/lib/editor/schema"
import { ReadingEditorContext, useCreateReadingEditor } from "@/lib/editor/useReadingEditor"
import type { DraftSession } from "@/lib/records/drafts/types"

type ReadingEditorProviderProps = { session: DraftSession<ReadingFormValues>; children: ReactNode }

/** The form has a context of its own, so that a change of the draft's status renders no field. */
export function ReadingEditorProvider({ session, children }: ReadingEditorProviderProps) {
  const editor = useCreateReadingEditor(session)

  return (
    <ReadingEditorContext value={editor}>
      <ReadingFormContext value={editor.form}>{children}</ReadingFormContext>
    </ReadingEditorContext>
  )
}

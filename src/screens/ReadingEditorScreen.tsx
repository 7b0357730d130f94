import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { ReadingEditorProvider } from "@/components/editor/ReadingEditorProvider"
import { OutcomeEditor } from "@/components/readings/followUp/OutcomeEditor"
import { DraftGate } from "@/components/records/drafts/DraftGate"
import { convertToFormValues, loadNewFormValues } from "@/lib/editor/formValues"
import type { ReadingFormValues } from "@/lib/editor/schema"
import { buildOutcomeFormValues, type OutcomeFormValues } from "@/lib/readings/followUp/schema"
import type { Reading } from "@/lib/records/types"
import type { RootScreenProps } from "@/navigation/routes"

type ReadingEditorScreenProps = Pick<RootScreenProps<"ReadingEditor">, "route"> & {
  /** The editor's stack, whose routes share the form. */
  children: ReactNode
}

export function ReadingEditorScreen({ route, children }: ReadingEditorScreenProps) {
  const { t } = useTranslation()
  const { readingId, isOutcomeOnly, ...options } = route.params ?? {}

  return (
    <DraftGate<Reading, ReadingFormValues | OutcomeFormValues>
      recordType="reading"
      recordId={readingId}
      buildValues={(reading, database, scope) => {
        if (!reading) return loadNewFormValues(database, options, scope, t)
        return isOutcomeOnly
          ? buildOutcomeFormValues(reading.content)
          : convertToFormValues(reading.content, t)
      }}
    >
      {({ values, ...session }) =>
        // The values decide, not the route, so that a stored draft reopens in its own editor.
        "baseContent" in values ? (
          <OutcomeEditor session={{ ...session, values }} />
        ) : (
          <ReadingEditorProvider session={{ ...session, values }}>{children}</ReadingEditorProvider>
        )
      }
    </DraftGate>
  )
}

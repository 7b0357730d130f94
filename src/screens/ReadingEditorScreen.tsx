import { useTranslation } from "react-i18next"

import { ReadingEditor } from "@/components/editor/ReadingEditor"
import { OutcomeEditor } from "@/components/readings/followUp/OutcomeEditor"
import { DraftGate } from "@/components/records/drafts/DraftGate"
import { convertToFormValues, loadNewFormValues } from "@/lib/editor/formValues"
import type { ReadingFormValues } from "@/lib/editor/schema"
import { buildOutcomeFormValues, type OutcomeFormValues } from "@/lib/readings/followUp/schema"
import type { Reading } from "@/lib/records/types"
import type { RootScreenProps } from "@/navigation/routes"

export function ReadingEditorScreen({ route }: RootScreenProps<"ReadingEditor">) {
  const { t } = useTranslation()
  const { readingId, localDate, isOutcomeOnly } = route.params ?? {}

  return (
    <DraftGate<Reading, ReadingFormValues | OutcomeFormValues>
      recordType="reading"
      recordId={readingId}
      buildValues={(reading, database, scope) => {
        if (!reading) return loadNewFormValues(database, localDate, scope, t)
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
          <ReadingEditor session={{ ...session, values }} />
        )
      }
    </DraftGate>
  )
}

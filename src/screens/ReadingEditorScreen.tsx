import { useTranslation } from "react-i18next"

import { DraftGate } from "@/components/drafts/DraftGate"
import { ReadingEditor } from "@/components/editor/ReadingEditor"
import { convertToFormValues, loadNewFormValues } from "@/lib/editor/formValues"
import type { ReadingFormValues } from "@/lib/editor/schema"
import type { Reading } from "@/lib/readings/schema"
import type { RootScreenProps } from "@/navigation/routes"

export function ReadingEditorScreen({ route }: RootScreenProps<"ReadingEditor">) {
  const { t } = useTranslation()
  const { readingId, localDate } = route.params ?? {}

  return (
    <DraftGate<Reading, ReadingFormValues>
      recordType="reading"
      recordId={readingId}
      buildValues={(reading, database, scope) =>
        reading
          ? convertToFormValues(reading.content, t)
          : loadNewFormValues(database, localDate, scope)
      }
    >
      {session => <ReadingEditor session={session} />}
    </DraftGate>
  )
}

import { useFormState } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Notice } from "@/components/ui/Notice"
import { useReadingForm } from "@/lib/editor/context"
import { translateIssue } from "@/lib/i18n/translateIssue"
import { joinLabels } from "@/lib/utils/text"

/** These can be taller than the screen, so the message below them may be out of view. */
const LONG_FIELDS = [
  { name: "question", labelKey: "editor.question" },
  { name: "interpretation", labelKey: "reading.interpretation" },
  { name: "notes", labelKey: "reading.notes" },
  { name: "outcome", labelKey: "editor.outcome" },
] as const

/** For the editor's fixed header: names the text that blocks Save. */
export function InvalidTextNotice() {
  const { t } = useTranslation()
  const { errors } = useFormState({ control: useReadingForm().control })
  const field = LONG_FIELDS.find(({ name }) => errors[name])

  if (!field) return null

  const message = translateIssue(t, errors[field.name]) ?? null
  return (
    <Notice variant="danger" body={joinLabels([t(field.labelKey), message])} className="mb-2" />
  )
}

import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { RichTextField } from "@/components/ui/richText/RichTextField"
import type { RichTextControls } from "@/components/ui/richText/useRichTextControls"
import type { ReadingForm } from "@/lib/editor/schema"
import { translateIssue } from "@/lib/i18n/translateIssue"
import { MAX_INTERPRETATION_LENGTH } from "@/lib/records/schemas/reading"

type InterpretationFieldProps = { form: ReadingForm; controls: RichTextControls }

export function InterpretationField({ form, controls }: InterpretationFieldProps) {
  const { t } = useTranslation()
  const { field, fieldState } = useController({
    control: form.control,
    name: "interpretation",
    // The error for a reading without a card or an interpretation is reported on `slots`.
    rules: { deps: "slots" },
  })
  const { ref, value, onChange } = field

  return (
    <RichTextField
      ref={ref}
      controls={controls}
      label={t("reading.interpretation")}
      placeholder={t("editor.interpretationPlaceholder")}
      html={value}
      onChange={onChange}
      error={translateIssue(t, fieldState.error)}
      characterLimit={MAX_INTERPRETATION_LENGTH}
    />
  )
}

import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { RichTextField } from "@/components/ui/richText/RichTextField"
import type { RichTextControls } from "@/components/ui/richText/useRichTextControls"
import { useReadingForm } from "@/lib/editor/context"
import { translateIssue } from "@/lib/i18n/translateIssue"
import { MAX_INTERPRETATION_LENGTH } from "@/lib/records/schemas/reading"

type InterpretationFieldProps = { controls: RichTextControls }

export function InterpretationField({ controls }: InterpretationFieldProps) {
  const { t } = useTranslation()
  const form = useReadingForm()
  const { field, fieldState } = useController({
    control: form.control,
    name: "interpretation",
    // The error for a reading without a card or an interpretation is reported on `cards`.
    rules: { deps: "cards" },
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

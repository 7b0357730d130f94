import { useState } from "react"
import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { ControlledTextField } from "@/components/drafts/ControlledTextField"
import { Chip } from "@/components/ui/Chip"
import { ChipRow } from "@/components/ui/ChipRow"
import { findLayoutOption, listLayoutOptions, type LayoutOption } from "@/lib/editor/layoutOptions"
import { useCustomSpreads } from "@/lib/editor/queries"
import type { ReadingForm } from "@/lib/editor/schema"
import { applyPositions } from "@/lib/editor/slotLayout"
import { setSlots } from "@/lib/editor/slots"
import { MAX_LABEL_LENGTH } from "@/lib/readings/schema"
import { playSelectionHaptic } from "@/lib/theme/haptics"

type TypeFieldProps = { form: ReadingForm }

export function TypeField({ form }: TypeFieldProps) {
  const { t } = useTranslation()
  const { data: spreads = [] } = useCustomSpreads()
  const [selectedType, label] = useWatch({
    control: form.control,
    name: ["type", "customTypeLabel"],
  })
  const options = listLayoutOptions(spreads, t)
  const selectedOption = findLayoutOption(options, selectedType, label)
  const [initialValues] = useState({ type: selectedType, label })
  const initialOption = findLayoutOption(options, initialValues.type, initialValues.label)
  // The row scrolls, so the option that the editor opened with comes first, where it is visible.
  const orderedOptions = [...options].sort(
    (left, right) => Number(right === initialOption) - Number(left === initialOption),
  )

  function selectOption({ type, spreadLabel, positions }: LayoutOption) {
    const typedLabel = selectedOption?.spreadLabel ? "" : label
    playSelectionHaptic()
    form.setValue("type", type)
    form.setValue("customTypeLabel", spreadLabel ?? typedLabel)
    setSlots(
      form,
      applyPositions(form.getValues("slots"), selectedOption?.positions ?? [], positions),
    )
  }

  return (
    <>
      <ChipRow role="radiogroup" aria-label={t("editor.type")}>
        {orderedOptions.map(option => (
          <Chip
            key={`${option.type}:${option.spreadLabel ?? ""}`}
            role="radio"
            label={option.spreadLabel ?? t(`reading.types.${option.type}`)}
            isSelected={option === selectedOption}
            onPress={() => selectOption(option)}
          />
        ))}
      </ChipRow>
      {selectedType === "custom" && (
        <ControlledTextField
          control={form.control}
          name="customTypeLabel"
          label={t("editor.customTypeLabel")}
          placeholder={t("editor.customTypePlaceholder")}
          characterLimit={MAX_LABEL_LENGTH}
        />
      )}
    </>
  )
}

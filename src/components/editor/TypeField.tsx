import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { ControlledTextField } from "@/components/drafts/ControlledTextField"
import { Chip } from "@/components/ui/Chip"
import { ChipRow } from "@/components/ui/ChipRow"
import { getTypePositions } from "@/lib/editor/positions"
import { useCustomSpreads } from "@/lib/editor/queries"
import type { ReadingForm } from "@/lib/editor/schema"
import { applyPositions } from "@/lib/editor/slotLayout"
import { setSlots } from "@/lib/editor/slots"
import { MAX_LABEL_LENGTH, READING_TYPES, type ReadingType } from "@/lib/readings/schema"
import { playSelectionHaptic } from "@/lib/theme/haptics"

type TypeFieldProps = { form: ReadingForm }

export function TypeField({ form }: TypeFieldProps) {
  const { t } = useTranslation()
  const { data: spreads = [] } = useCustomSpreads()
  const [selectedType, label] = useWatch({
    control: form.control,
    name: ["type", "customTypeLabel"],
  })
  const selectedSpread = spreads.find(spread => selectedType === "custom" && spread.label === label)

  function selectLayout(type: ReadingType, nextLabel: string, positions: string[]) {
    const previousPositions = selectedSpread?.positions ?? getTypePositions(selectedType, t)
    playSelectionHaptic()
    form.setValue("type", type)
    form.setValue("customTypeLabel", nextLabel)
    setSlots(form, applyPositions(form.getValues("slots"), previousPositions, positions))
  }

  return (
    <>
      <ChipRow role="radiogroup" aria-label={t("editor.type")}>
        {READING_TYPES.map(type => (
          <Chip
            key={type}
            role="radio"
            label={t(`reading.types.${type}`)}
            isSelected={type === selectedType && !selectedSpread}
            onPress={() =>
              selectLayout(type, selectedSpread ? "" : label, getTypePositions(type, t))
            }
          />
        ))}
        {spreads.map(spread => (
          <Chip
            key={spread.label}
            role="radio"
            label={spread.label}
            isSelected={spread === selectedSpread}
            onPress={() => selectLayout("custom", spread.label, spread.positions)}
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

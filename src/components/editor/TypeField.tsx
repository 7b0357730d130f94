import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Chip } from "@/components/ui/Chip"
import { ControlledTextField } from "@/components/ui/ControlledTextField"
import { getTypePositions } from "@/lib/editor/positions"
import { useCustomSpreads } from "@/lib/editor/queries"
import type { ReadingForm } from "@/lib/editor/schema"
import { applyPositions } from "@/lib/editor/slotLayout"
import { setSlots } from "@/lib/editor/slots"
import { MAX_LABEL_LENGTH, READING_TYPES, type ReadingType } from "@/lib/records/schemas/reading"
import { playSelectionHaptic } from "@/lib/theme/haptics"

import { SavedSpreadChip } from "./SavedSpreadChip"

type TypeFieldProps = { form: ReadingForm }

export function TypeField({ form }: TypeFieldProps) {
  const { t } = useTranslation()
  const { data: spreads = [] } = useCustomSpreads()
  const [selectedType, customTypeLabel] = useWatch({
    control: form.control,
    name: ["type", "customTypeLabel"],
  })

  function findSpread(type: ReadingType, label: string) {
    return spreads.find(spread => type === "custom" && spread.label === label)
  }

  function getPositions(type: ReadingType, label: string) {
    return findSpread(type, label)?.positions ?? getTypePositions(type, t)
  }

  function applyLayout(type: ReadingType, label: string) {
    const previousPositions = getPositions(selectedType, customTypeLabel)
    form.setValue("type", type)
    form.setValue("customTypeLabel", label)
    setSlots(
      form,
      applyPositions(form.getValues("slots"), previousPositions, getPositions(type, label)),
    )
  }

  const selectedSpread = findSpread(selectedType, customTypeLabel)

  function selectType(type: ReadingType) {
    playSelectionHaptic()
    applyLayout(type, selectedSpread ? "" : customTypeLabel)
  }

  return (
    <>
      <View role="radiogroup" aria-label={t("editor.type")} className="flex-row flex-wrap gap-x-2">
        {READING_TYPES.map(type => (
          <Chip
            key={type}
            role="radio"
            label={type === "custom" ? t("editor.spreads.custom") : t(`reading.types.${type}`)}
            aria-label={t(`reading.types.${type}`)}
            isSelected={type === selectedType && !selectedSpread}
            onPress={() => selectType(type)}
          />
        ))}
        {spreads.length > 0 && (
          <SavedSpreadChip
            spreads={spreads}
            selectedLabel={selectedSpread?.label}
            onSelect={label => applyLayout("custom", label)}
          />
        )}
      </View>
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

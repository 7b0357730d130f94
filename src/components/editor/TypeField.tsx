import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Chip } from "@/components/ui/Chip"
import { ControlledTextField } from "@/components/ui/ControlledTextField"
import { updateSpread, useReadingForm } from "@/lib/editor/context"
import { useCustomSpreads } from "@/lib/editor/queries"
import { applySpread, applyType } from "@/lib/editor/spreadChange"
import { MAX_LABEL_LENGTH, READING_TYPES, type ReadingType } from "@/lib/records/schemas/reading"
import { applyLabels } from "@/lib/spreads/readingLayout"
import { createGrid } from "@/lib/spreads/shapes"
import { playSelectionHaptic } from "@/lib/theme/haptics"

import { SavedSpreadChip } from "./SavedSpreadChip"

export function TypeField() {
  const { t } = useTranslation()
  const form = useReadingForm()
  const { data: spreads = [] } = useCustomSpreads()
  const [selectedType, customTypeLabel] = useWatch({
    control: form.control,
    name: ["type", "customTypeLabel"],
  })

  function findSpread(type: ReadingType, label: string) {
    return spreads.find(spread => type === "custom" && spread.label === label)
  }

  function applyLayout(type: ReadingType, label: string) {
    const labels = findSpread(type, label)?.positions ?? []
    const layout = applyLabels(createGrid(Math.max(1, labels.length)), labels)
    updateSpread(form, values => applySpread(values, { type, customTypeLabel: label, layout }))
  }

  const selectedSpread = findSpread(selectedType, customTypeLabel)

  function selectType(type: ReadingType) {
    playSelectionHaptic()
    updateSpread(form, values => applyType(values, type, t))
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

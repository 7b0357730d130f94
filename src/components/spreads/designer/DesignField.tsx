import { useState } from "react"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { Chip } from "@/components/ui/Chip"
import { ChipRow } from "@/components/ui/ChipRow"
import { FieldMessage } from "@/components/ui/FieldMessage"
import { TextField } from "@/components/ui/TextField"
import type { TextInputProps } from "@/components/ui/TextInput"
import { translateIssue } from "@/lib/i18n/translateIssue"
import {
  applyLabelList,
  applyShape,
  isArrangedManually,
  movePosition,
  openLabelList,
} from "@/lib/spreads/design"
import { SHAPE_NAMES, type Shape } from "@/lib/spreads/shapes"
import type { SpreadForm } from "@/lib/spreads/useSpreadForm"
import { playImpactHaptic, playSelectionHaptic } from "@/lib/theme/haptics"

import { DesignCanvas } from "./DesignCanvas"
import { PositionControls } from "./PositionControls"

type DesignFieldProps = { form: SpreadForm; labelListRef: TextInputProps["ref"] }

export function DesignField({ form, labelListRef }: DesignFieldProps) {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control: form.control, name: "design" })
  const { value: design, onChange } = field
  const [requestedIndex, setRequestedIndex] = useState(0)
  const selectedIndex = Math.min(requestedIndex, design.layout.length - 1)
  const position = design.layout[selectedIndex]
  const hasManualLayout = design.manualLayout !== null || isArrangedManually(design)

  function selectShape(shape: Shape | null) {
    playSelectionHaptic()
    onChange(applyShape(design, shape))
  }

  // A gesture calls these two in one frame, so each reads the form instead of `design`.
  function selectPosition(index: number) {
    setRequestedIndex(index)
    onChange({ ...form.getValues("design"), labelList: null })
  }

  function dropPosition(index: number, x: number, y: number) {
    playImpactHaptic()
    onChange(movePosition(form.getValues("design"), index, x, y))
  }

  return (
    <>
      <ChipRow role="radiogroup" aria-label={t("spreads.designer.shape")}>
        {[...SHAPE_NAMES, ...(hasManualLayout ? [null] : [])].map(shape => (
          <Chip
            key={shape ?? "manual"}
            role="radio"
            label={t(shape ? `spreads.designer.shapes.${shape}` : "spreads.designer.manualShape")}
            isSelected={shape === design.shape}
            onPress={() => selectShape(shape)}
          />
        ))}
      </ChipRow>
      <FieldMessage error={translateIssue(t, fieldState.error)} />
      <DesignCanvas
        design={design}
        selectedIndex={design.labelList ? null : selectedIndex}
        onSelect={selectPosition}
        onMove={dropPosition}
      />
      {design.labelList && (
        <TextField
          ref={labelListRef}
          multiline
          label={t("spreads.designer.positions")}
          placeholder={t("spreads.designer.positionsPlaceholder")}
          value={design.labelList.text}
          onChangeText={text => onChange(applyLabelList(design, text))}
        />
      )}
      {!design.labelList && position && (
        <>
          <PositionControls
            design={design}
            index={selectedIndex}
            position={position}
            onChange={onChange}
            onSelect={setRequestedIndex}
          />
          <Button
            variant="ghost"
            size="compact"
            label={t("spreads.designer.typeAll")}
            onPress={() => onChange(openLabelList(design))}
            className="-mx-2 self-start"
          />
        </>
      )}
    </>
  )
}

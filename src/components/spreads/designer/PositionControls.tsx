import { useTranslation } from "react-i18next"
import { AccessibilityInfo, View } from "react-native"

import { Chip } from "@/components/ui/Chip"
import { IconButton } from "@/components/ui/IconButton"
import { TextField } from "@/components/ui/TextField"
import {
  MAX_CARD_COUNT,
  MAX_LABEL_LENGTH,
  type LayoutPosition,
} from "@/lib/records/schemas/reading"
import {
  movePosition,
  removePosition,
  resizeDesign,
  SNAP_STEP,
  updatePosition,
  type SpreadDesign,
} from "@/lib/spreads/design"
import { playSelectionHaptic } from "@/lib/theme/haptics"
import {
  ArrowDown,
  ArrowLeft,
  ArrowRight,
  ArrowUp,
  Plus,
  RectangleHorizontal,
  Trash,
} from "@/lib/theme/icons"
import { useDoubleTapGuard } from "@/lib/utils/useDoubleTapGuard"

const MOVES = [
  { direction: "left", icon: ArrowLeft, stepX: -1, stepY: 0 },
  { direction: "up", icon: ArrowUp, stepX: 0, stepY: -1 },
  { direction: "down", icon: ArrowDown, stepX: 0, stepY: 1 },
  { direction: "right", icon: ArrowRight, stepX: 1, stepY: 0 },
] as const

type PositionControlsProps = {
  design: SpreadDesign
  index: number
  position: LayoutPosition
  onChange: (design: SpreadDesign) => void
  onSelect: (index: number) => void
}

export function PositionControls({
  design,
  index,
  position,
  onChange,
  onSelect,
}: PositionControlsProps) {
  const { t } = useTranslation()
  const isRepeatedTap = useDoubleTapGuard()
  const positionCount = design.layout.length

  function moveByStep(stepX: number, stepY: number) {
    const column = Math.round(position.x / SNAP_STEP) + stepX
    const row = Math.round(position.y / SNAP_STEP) + stepY
    playSelectionHaptic()
    onChange(movePosition(design, index, column * SNAP_STEP, row * SNAP_STEP))
    AccessibilityInfo.announceForAccessibility(t("spreads.designer.coordinates", { column, row }))
  }

  function addPosition() {
    onChange(resizeDesign(design, positionCount + 1))
    onSelect(positionCount)
  }

  function removeSelectedPosition() {
    if (!isRepeatedTap()) onChange(removePosition(design, index))
  }

  return (
    <>
      <TextField
        enterKeyHint="done"
        label={t("spreads.designer.label", { number: index + 1 })}
        placeholder={t("spreads.designer.labelPlaceholder")}
        value={position.label ?? ""}
        onChangeText={text => onChange(updatePosition(design, index, { label: text || null }))}
        characterLimit={MAX_LABEL_LENGTH}
      />
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        {MOVES.map(({ direction, icon, stepX, stepY }) => (
          <IconButton
            key={direction}
            icon={icon}
            variant="filled"
            label={t(`spreads.designer.move.${direction}`)}
            onPress={() => moveByStep(stepX, stepY)}
          />
        ))}
        <Chip
          role="checkbox"
          icon={RectangleHorizontal}
          label={t("spreads.designer.sideways")}
          isSelected={position.isSideways}
          onPress={() =>
            onChange(updatePosition(design, index, { isSideways: !position.isSideways }))
          }
        />
        <Chip
          icon={Plus}
          label={t("spreads.designer.add")}
          isDisabled={positionCount >= MAX_CARD_COUNT}
          onPress={addPosition}
        />
        <Chip
          icon={Trash}
          label={t("spreads.designer.remove")}
          isDisabled={positionCount === 1}
          onPress={removeSelectedPosition}
        />
      </View>
    </>
  )
}

import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { IconButton } from "@/components/ui/IconButton"
import type { CropChange } from "@/lib/photos/crop"
import {
  ArrowDown,
  ArrowLeft,
  ArrowRight,
  ArrowUp,
  RotateCcw,
  RotateCw,
  RotateCwSquare,
  ZoomIn,
  ZoomOut,
} from "@/lib/theme/icons"

/** In frame widths. */
const MOVE_STEP = 0.06
const ZOOM_STEP = 1.08
/** In radians. */
const TILT_STEP = Math.PI / 120

const BUTTON_GROUPS = [
  [
    { name: "zoomOut", icon: ZoomOut, change: { scale: 1 / ZOOM_STEP } },
    { name: "zoomIn", icon: ZoomIn, change: { scale: ZOOM_STEP } },
    { name: "tiltLeft", icon: RotateCcw, change: { rotation: -TILT_STEP } },
    { name: "tiltRight", icon: RotateCw, change: { rotation: TILT_STEP } },
    { name: "quarterTurn", icon: RotateCwSquare, change: { rotation: Math.PI / 2 } },
  ],
  [
    { name: "moveLeft", icon: ArrowLeft, change: { translation: { x: -MOVE_STEP, y: 0 } } },
    { name: "moveUp", icon: ArrowUp, change: { translation: { x: 0, y: -MOVE_STEP } } },
    { name: "moveDown", icon: ArrowDown, change: { translation: { x: 0, y: MOVE_STEP } } },
    { name: "moveRight", icon: ArrowRight, change: { translation: { x: MOVE_STEP, y: 0 } } },
  ],
] as const

type CropControlsProps = { onChange: (change: CropChange) => void }

/** A button for everything that the gestures do. */
export function CropControls({ onChange }: CropControlsProps) {
  const { t } = useTranslation()

  return (
    <View className="flex-row flex-wrap justify-center gap-1.5">
      {BUTTON_GROUPS.map((buttons, index) => (
        <View key={index} className="flex-row rounded-full bg-surface-muted px-1.5">
          {buttons.map(({ name, icon, change }) => (
            <IconButton
              key={name}
              icon={icon}
              label={t(`photos.crop.controls.${name}`)}
              onPress={() => onChange(change)}
            />
          ))}
        </View>
      ))}
    </View>
  )
}

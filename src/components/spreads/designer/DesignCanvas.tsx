import { range } from "es-toolkit/math/range"
import { Fragment } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Svg, { Path } from "react-native-svg"

import { HeroPanel } from "@/components/ui/HeroPanel"
import { SNAP_STEP, type SpreadDesign } from "@/lib/spreads/design"
import { computeViewportGeometry } from "@/lib/spreads/geometry"
import { useCanvasViewport, type CanvasViewport } from "@/lib/spreads/useCanvasViewport"
import { useColorToken } from "@/lib/theme/colorTokens"
import { useContentWidth, useIsShortScreen } from "@/lib/theme/layout"

import { PositionLabel, useLabelFontSize } from "../PositionMarks"
import { DraggablePosition } from "./DraggablePosition"

/** In points. */
const CANVAS_HEIGHTS = { regular: 360, short: 270 }
const MIN_DOT_DISTANCE = 16

type DesignCanvasProps = {
  design: SpreadDesign
  selectedIndex: number | null
  onSelect: (index: number) => void
  onMove: (index: number, x: number, y: number) => void
}

export function DesignCanvas({ design, selectedIndex, onSelect, onMove }: DesignCanvasProps) {
  const { t } = useTranslation()
  const size = {
    width: useContentWidth(),
    height: CANVAS_HEIGHTS[useIsShortScreen() ? "short" : "regular"],
  }
  const viewport = useCanvasViewport(design, size)
  const fontSize = useLabelFontSize()
  const { positions } = computeViewportGeometry(
    design.layout,
    viewport,
    viewport.cardWidth,
    fontSize,
  )
  const accessibleNames = design.layout.map(({ label }, index) =>
    [t("reading.cardNumber", { number: index + 1 }), label].filter(Boolean).join(", "),
  )

  return (
    <HeroPanel role="radiogroup" aria-label={t("reading.cards")} className="p-0" style={size}>
      <DotGrid viewport={viewport} />
      {positions.map((geometry, index) => (
        <Fragment key={index}>
          {geometry.label && <PositionLabel {...geometry.label} fontSize={fontSize} />}
          <DraggablePosition
            index={index}
            geometry={geometry}
            viewport={viewport}
            isSelected={index === selectedIndex}
            accessibleName={accessibleNames[index] ?? ""}
            onSelect={onSelect}
            onMove={onMove}
          />
        </Fragment>
      ))}
    </HeroPanel>
  )
}

/** Marks every nth grid point, so that the dots stay apart at any card width. */
function DotGrid({ viewport }: { viewport: CanvasViewport }) {
  const color = useColorToken("on-hero-muted")
  const { left, top, width, height, cardWidth } = viewport
  const step = SNAP_STEP * Math.ceil(MIN_DOT_DISTANCE / (SNAP_STEP * cardWidth))
  const listOffsets = (start: number, length: number) =>
    range(Math.ceil(start / step), Math.ceil((start + length) / step)).map(index =>
      ((index * step - start) * cardWidth).toFixed(1),
    )
  const dots = listOffsets(top, height).flatMap(y =>
    listOffsets(left, width).map(x => `M${x} ${y}h0.1`),
  )

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%">
        <Path
          d={dots.join("")}
          stroke={color}
          strokeOpacity={0.22}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  )
}

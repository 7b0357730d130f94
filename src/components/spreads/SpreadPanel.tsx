import { useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"
import { GestureDetector, usePinchGesture } from "react-native-gesture-handler"

import { HeroPanel } from "@/components/ui/HeroPanel"
import type { LayoutPosition } from "@/lib/records/schemas/reading"
import {
  computeGeometry,
  getLayoutBounds,
  type GeometryOptions,
  type SpreadGeometry,
} from "@/lib/spreads/geometry"
import { ZoomIn, ZoomOut } from "@/lib/theme/icons"
import { useContentWidth } from "@/lib/theme/layout"

import { PanelButton } from "./PanelButton"
import { useLabelFontSize } from "./PositionMarks"
import { ExtraCards, SpreadDiagram, type DiagramContent } from "./SpreadDiagram"

/** In points. A zoomed card is wide enough for its face to show its name. */
const PANEL_PADDING = 14
const ZOOMED_CARD_WIDTH = 86
const MIN_UNZOOMED_CARD_WIDTH = 38

const MAX_UNZOOMED_POSITION_COUNT = 10
const MIN_PINCH_SCALE = 1.15

type SpreadPanelProps = DiagramContent &
  Pick<GeometryOptions, "maxHeight" | "maxCardWidth"> & {
    layout: LayoutPosition[]
    header?: ReactNode
  }

/** A spread as it lies on the table, with its extra cards below it. */
export function SpreadPanel({
  layout,
  maxHeight,
  maxCardWidth,
  header,
  ...content
}: SpreadPanelProps) {
  const width = useContentWidth() - 2 * PANEL_PADDING
  const fontSize = useLabelFontSize()
  const geometry = computeGeometry(layout, { width, maxHeight, maxCardWidth, fontSize })
  const extraCards = content.cards.filter(card => card.order >= layout.length)
  const isDense =
    geometry.cardWidth < MIN_UNZOOMED_CARD_WIDTH || layout.length > MAX_UNZOOMED_POSITION_COUNT
  const diagramProps = { ...content, geometry, fontSize }

  return (
    <HeroPanel className={header ? "p-0 pt-1.5 pb-1.5" : "p-0 pt-3 pb-2"}>
      {header}
      {isDense ? (
        <ZoomableDiagram key={layout.length} layout={layout} {...diagramProps} />
      ) : (
        <View className="py-2.5">
          <SpreadDiagram {...diagramProps} />
        </View>
      )}
      {extraCards.length > 0 && <ExtraCards {...content} cards={extraCards} />}
    </HeroPanel>
  )
}

type ZoomableDiagramProps = DiagramContent & {
  layout: LayoutPosition[]
  geometry: SpreadGeometry
  fontSize: number
}

/** Zooming lays the diagram out again instead of scaling it, so the faces gain their names. */
function ZoomableDiagram({ layout, geometry, ...diagramProps }: ZoomableDiagramProps) {
  const { t } = useTranslation()
  const [isZoomed, setIsZoomed] = useState(false)
  const pinch = usePinchGesture({
    runOnJS: true,
    onDeactivate: ({ canceled, scale }) => {
      if (!canceled && Math.max(scale, 1 / scale) >= MIN_PINCH_SCALE) setIsZoomed(scale > 1)
    },
  })

  function renderZoomedDiagram() {
    const zoomedGeometry = computeGeometry(layout, {
      width: Math.max(geometry.width, getLayoutBounds(layout).width * ZOOMED_CARD_WIDTH),
      maxHeight: Infinity,
      maxCardWidth: ZOOMED_CARD_WIDTH,
      fontSize: diagramProps.fontSize,
    })
    return (
      <ScrollView
        horizontal
        indicatorStyle="white"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ padding: PANEL_PADDING }}
      >
        <SpreadDiagram geometry={zoomedGeometry} {...diagramProps} />
      </ScrollView>
    )
  }

  return (
    <>
      <GestureDetector gesture={pinch}>
        <View collapsable={false} className={isZoomed ? undefined : "pt-2.5"}>
          {isZoomed ? (
            renderZoomedDiagram()
          ) : (
            <SpreadDiagram geometry={geometry} {...diagramProps} />
          )}
        </View>
      </GestureDetector>
      <PanelButton
        icon={isZoomed ? ZoomOut : ZoomIn}
        label={t(isZoomed ? "spreads.zoomOut" : "spreads.zoomIn")}
        onPress={() => setIsZoomed(!isZoomed)}
      />
    </>
  )
}

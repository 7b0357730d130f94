import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"
import Svg, { Path } from "react-native-svg"

import { Icon } from "@/components/ui/Icon"
import { IconButton } from "@/components/ui/IconButton"
import { Surface } from "@/components/ui/Surface"
import { Text } from "@/components/ui/Text"
import { getCardRadius } from "@/lib/cards/art/drawing/geometry"
import type { LayoutPosition } from "@/lib/records/schemas/reading"
import { computeGeometry, type PositionGeometry } from "@/lib/spreads/geometry"
import { estimateLineCount } from "@/lib/spreads/labelGeometry"
import type { ReadingSpread } from "@/lib/spreads/readingLayout"
import { useColorToken } from "@/lib/theme/colorTokens"
import { Check, Pencil } from "@/lib/theme/icons"
import { useContentWidth, useScaledWidth } from "@/lib/theme/layout"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"

/** In points. TILE_GAP is equal to the class `gap-3`. */
const TILE_GAP = 12
const MIN_TILE_WIDTH = 132
const THUMBNAIL_HEIGHT = 112
const THUMBNAIL_PADDING = 12
const MAX_THUMBNAIL_CARD_WIDTH = 28
const NAME_FONT_SIZE = 16
/** The sum of both sides. */
const NAME_PADDING = 24
const EDITABLE_NAME_PADDING = 40

/** In a tile of one column. */
const MAX_NAME_LINE_COUNT = 3

type SpreadTileProps = {
  spread: ReadingSpread
  notes?: string | null
  isSelected: boolean
  onSelect: (spread: ReadingSpread) => void
  onEdit?: () => void
}

/** For a wrapping row with the class `gap-3`. */
export function SpreadTile({ spread, notes, isSelected, onSelect, onEdit }: SpreadTileProps) {
  const { t } = useTranslation()
  const name = spread.customTypeLabel || t("reading.types.custom")
  const width = useTileWidth(name, onEdit ? EDITABLE_NAME_PADDING : NAME_PADDING)
  const cardCount = t("spreads.cardCount", { count: spread.layout.length })

  return (
    <View style={{ width }}>
      <Surface
        aria-label={`${name}, ${cardCount}`}
        isSelected={isSelected}
        onPress={() => onSelect(spread)}
        className="grow overflow-hidden bg-surface p-0"
      >
        <SpreadThumbnail layout={spread.layout} width={width} />
        <View className="gap-0.5 px-3 pt-2.5 pb-3">
          <Text
            variant="subheading"
            className={mergeClassNames("text-[16px] leading-[21px]", onEdit && "pr-4")}
          >
            {name}
          </Text>
          <View className="flex-row items-center gap-1.5">
            <Text variant="caption" tone="muted">
              {cardCount}
            </Text>
            {isSelected && <Icon icon={Check} tone="accent" size={18} />}
          </View>
          {Boolean(notes) && (
            <Text variant="caption" tone="muted" numberOfLines={2} className="pr-7 font-body">
              {notes}
            </Text>
          )}
        </View>
      </Surface>
      {onEdit && (
        <IconButton
          icon={Pencil}
          tone="muted"
          label={t("spreads.edit", { name })}
          onPress={onEdit}
          className="absolute right-0 bottom-0"
        />
      )}
    </View>
  )
}

/** The width of one column, or of two if `name` would break inside a word or take too many lines. */
function useTileWidth(name: string, namePadding: number): number {
  const { fontScale } = useWindowDimensions()
  const rowWidth = useContentWidth() + TILE_GAP
  const columnCount = Math.floor(rowWidth / (useScaledWidth(MIN_TILE_WIDTH) + TILE_GAP))
  const columnWidth = rowWidth / columnCount
  const lineCount = estimateLineCount(
    name,
    columnWidth - TILE_GAP - namePadding,
    NAME_FONT_SIZE * fontScale,
  )
  const columnSpan = lineCount > MAX_NAME_LINE_COUNT ? Math.min(2, columnCount) : 1
  return Math.floor(columnSpan * columnWidth - TILE_GAP)
}

function SpreadThumbnail({ layout, width }: { layout: LayoutPosition[]; width: number }) {
  const color = useColorToken("accent")
  const { height, positions } = computeGeometry(layout, {
    width: width - 2 * THUMBNAIL_PADDING,
    maxHeight: THUMBNAIL_HEIGHT - 2 * THUMBNAIL_PADDING,
    maxCardWidth: MAX_THUMBNAIL_CARD_WIDTH,
  })
  const viewBox = [-THUMBNAIL_PADDING, (height - THUMBNAIL_HEIGHT) / 2, width, THUMBNAIL_HEIGHT]

  return (
    <View className="items-center bg-surface-muted">
      <Svg width={width} height={THUMBNAIL_HEIGHT} viewBox={viewBox.join(" ")}>
        {/* One path for all positions, because each SVG element is a native view. */}
        <Path
          d={positions.map(buildOutline).join("")}
          fill={color}
          fillOpacity={0.24}
          stroke={color}
        />
      </Svg>
    </View>
  )
}

function buildOutline({ box, cardWidth }: PositionGeometry): string {
  const radius = getCardRadius(cardWidth) + 1
  const [width, height] = [box.width - 2 * radius, box.height - 2 * radius]
  const buildCorner = (x: number, y: number) =>
    `a${radius} ${radius} 0 0 1 ${x * radius} ${y * radius}`
  return [
    `M${(box.left + radius).toFixed(2)} ${box.top.toFixed(2)}`,
    `h${width}${buildCorner(1, 1)}v${height}${buildCorner(-1, 1)}`,
    `h${-width}${buildCorner(-1, -1)}v${-height}${buildCorner(1, -1)}z`,
  ].join("")
}

import { useWindowDimensions } from "react-native"

import { MAX_BAR_FONT_SCALE, Text } from "@/components/ui/Text"
import type { PositionGeometry } from "@/lib/spreads/geometry"
import { LABEL_LINE_HEIGHT, type LabelGeometry } from "@/lib/spreads/labelGeometry"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"

/** In points. */
const LABEL_FONT_SIZE = 11
const MIN_LARGE_CARD_WIDTH = 40

/** Includes the font scale, because the geometry reserves room for the scaled text. */
export function useLabelFontSize(): number {
  return (
    LABEL_FONT_SIZE * Math.min(Math.max(1, useWindowDimensions().fontScale), MAX_BAR_FONT_SCALE)
  )
}

type PositionLabelProps = LabelGeometry & { fontSize: number }

export function PositionLabel({ box, text, lineCount, fontSize }: PositionLabelProps) {
  const { left, top, width } = box

  return (
    <Text
      aria-hidden
      variant="caption"
      tone="onHero"
      allowFontScaling={false}
      numberOfLines={lineCount}
      className="pointer-events-none absolute text-center"
      style={{
        left,
        top,
        width,
        maxWidth: width,
        fontSize,
        lineHeight: fontSize * LABEL_LINE_HEIGHT,
      }}
    >
      {text}
    </Text>
  )
}

type PositionNumberProps = { number: number; cardWidth: number }

/** The number inside a position that has no card. */
export function PositionNumber({ number, cardWidth }: PositionNumberProps) {
  return (
    <Text
      aria-hidden
      variant="labelStrong"
      tone="gold"
      allowFontScaling={false}
      className={cardWidth < MIN_LARGE_CARD_WIDTH ? "text-[11px] leading-[14px]" : undefined}
    >
      {number}
    </Text>
  )
}

type NumberBadgeProps = PositionNumberProps & Pick<PositionGeometry, "isSideways">

/** The number on a card's corner. A sideways card uses the opposite one from a card beneath it. */
export function NumberBadge({ number, cardWidth, isSideways }: NumberBadgeProps) {
  return (
    <Text
      aria-hidden
      variant="labelStrong"
      tone="onGold"
      allowFontScaling={false}
      className={mergeClassNames(
        "absolute overflow-hidden rounded-full bg-gold text-center",
        cardWidth < MIN_LARGE_CARD_WIDTH
          ? "min-w-[14px] text-[8px] leading-[14px]"
          : "min-w-[18px] text-[10px] leading-[18px]",
        isSideways ? "-right-1 -bottom-1.5" : "-top-1.5 -left-1",
      )}
    >
      {number}
    </Text>
  )
}

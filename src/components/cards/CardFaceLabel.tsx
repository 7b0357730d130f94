import { Text } from "react-native"

import type { CardLabel } from "@/lib/cards/art/cardLabels"
import { useColorToken } from "@/lib/theme/colorTokens"

const LINE_HEIGHT_RATIO = 1.4

type CardFaceLabelProps = {
  label: CardLabel
  /** Points per card unit. */
  scale: number
}

/** Native text, because react-native-svg lays out glyphs one by one, which breaks joined scripts. */
export function CardFaceLabel({ label, scale }: CardFaceLabelProps) {
  const color = useColorToken(label.color)
  const fontSize = label.fontSize * scale
  const lineHeight = fontSize * LINE_HEIGHT_RATIO

  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      className="absolute inset-x-0 text-center font-display"
      style={{ color, fontSize, lineHeight, top: label.centerY * scale - lineHeight / 2 }}
    >
      {label.text}
    </Text>
  )
}

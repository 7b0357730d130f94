import type { ReactNode } from "react"
import { View, type StyleProp, type ViewStyle } from "react-native"

import { getCardHeight, getCardRadius } from "@/lib/cards/art/drawing/geometry"
import { useColorToken } from "@/lib/theme/colorTokens"

type FaceFrameProps = {
  width: number
  className?: string
  style?: StyleProp<ViewStyle>
  children?: ReactNode
}

/** The size, corners and shadow that a photo and generated art share. */
export function FaceFrame({ width, className, style, children }: FaceFrameProps) {
  const shadowColor = useColorToken("shadow")
  const frameStyle: ViewStyle = {
    width,
    height: getCardHeight(width),
    borderRadius: getCardRadius(width),
    // A Tailwind shadow class adds four transparent shadows, and each is a native layer.
    boxShadow: `0 2px 6px ${shadowColor}`,
    pointerEvents: "none",
  }

  return (
    <View aria-hidden className={className} style={[frameStyle, style]}>
      {children}
    </View>
  )
}

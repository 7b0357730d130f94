import type { LucideIcon } from "lucide-react-native"
import { useWindowDimensions, View } from "react-native"

import { useColorToken } from "@/lib/theme/colorTokens"
import { TONES, type Tone } from "@/lib/theme/tones"

export const DEFAULT_ICON_SIZE = 20

export type IconProps = {
  icon: LucideIcon
  tone?: Tone
  size?: number
}

const MAX_SCALE = 1.4

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ icon: Glyph, tone = "default", size = DEFAULT_ICON_SIZE }: IconProps) {
  const color = useColorToken(TONES[tone].token)

  return (
    <View aria-hidden className="pointer-events-none">
      <Glyph color={color} size={size} strokeWidth={1.75} />
    </View>
  )
}

/** An icon beside text, which grows with the font scale. */
export function InlineIcon({ size = DEFAULT_ICON_SIZE, ...iconProps }: IconProps) {
  const { fontScale } = useWindowDimensions()
  return <Icon size={Math.round(size * Math.min(fontScale, MAX_SCALE))} {...iconProps} />
}

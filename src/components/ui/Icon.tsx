import type { LucideIconData } from "@lucide/icons"
import { useWindowDimensions, View } from "react-native"
import Svg, { Path } from "react-native-svg"

import { useColorToken } from "@/lib/theme/colorTokens"
import { ICON_GRID_SIZE, getIconPath } from "@/lib/theme/iconPath"
import { TONES, type Tone } from "@/lib/theme/tones"

export const DEFAULT_ICON_SIZE = 20

export type IconProps = {
  icon: LucideIconData
  tone?: Tone
  size?: number
  isFilled?: boolean
}

const MAX_SCALE = 1.4
const VIEW_BOX = `0 0 ${ICON_GRID_SIZE} ${ICON_GRID_SIZE}`

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ icon, tone = "default", size = DEFAULT_ICON_SIZE, isFilled }: IconProps) {
  const color = useColorToken(TONES[tone].token)

  return (
    <View aria-hidden className="pointer-events-none">
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <Path
          d={getIconPath(icon)}
          fill={isFilled ? color : "none"}
          stroke={color}
          strokeWidth={1.75}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  )
}

/** An icon beside text, which grows with the font scale. */
export function InlineIcon({ size = DEFAULT_ICON_SIZE, ...iconProps }: IconProps) {
  const { fontScale } = useWindowDimensions()
  return <Icon size={Math.round(size * Math.min(fontScale, MAX_SCALE))} {...iconProps} />
}

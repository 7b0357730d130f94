import type { LucideIcon } from "lucide-react-native"
import { View } from "react-native"

import { TONES, type Tone } from "@/lib/theme/tones"
import { useColorToken } from "@/lib/theme/useColorToken"

export const DEFAULT_ICON_SIZE = 20

export type IconProps = {
  icon: LucideIcon
  tone?: Tone
  size?: number
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ icon: Glyph, tone = "default", size = DEFAULT_ICON_SIZE }: IconProps) {
  const color = useColorToken(TONES[tone].token)

  return (
    <View aria-hidden className="pointer-events-none">
      <Glyph color={color} size={size} strokeWidth={1.75} />
    </View>
  )
}

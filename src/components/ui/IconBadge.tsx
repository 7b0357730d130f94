import type { LucideIconData } from "@lucide/icons"
import { View } from "react-native"

import { useHueGradient } from "@/lib/theme/colorTokens"
import type { Hue } from "@/lib/theme/tokens"

import { Icon } from "./Icon"

const ICON_SCALE = 0.48

type IconBadgeProps = {
  icon: LucideIconData
  hue: Hue
  size?: number
}

export function IconBadge({ icon, hue, size = 44 }: IconBadgeProps) {
  const backgroundImage = useHueGradient(hue)

  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundImage }}
    >
      <Icon icon={icon} tone="gold" size={Math.round(size * ICON_SCALE)} />
    </View>
  )
}

import type { LucideIcon } from "lucide-react-native"
import { View } from "react-native"

import type { Hue } from "@/lib/theme/tokens"

import { GradientFill } from "./GradientFill"
import { Icon } from "./Icon"

const ICON_SCALE = 0.48

type IconBadgeProps = {
  icon: LucideIcon
  hue: Hue
  size?: number
}

export function IconBadge({ icon, hue, size = 44 }: IconBadgeProps) {
  return (
    <View
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size }}
    >
      <GradientFill hue={hue} />
      <Icon icon={icon} tone="gold" size={Math.round(size * ICON_SCALE)} />
    </View>
  )
}

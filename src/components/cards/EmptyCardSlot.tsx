import { View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { getCardHeight, getCardRadius } from "@/lib/cards/art/drawing/geometry"
import { Plus } from "@/lib/theme/icons"

type EmptyCardSlotProps = {
  width: number
  hasIcon?: boolean
}

export function EmptyCardSlot({ width, hasIcon = true }: EmptyCardSlotProps) {
  return (
    <View
      className="items-center justify-center border border-dashed border-accent"
      style={{ width, height: getCardHeight(width), borderRadius: getCardRadius(width) }}
    >
      {hasIcon && <Icon icon={Plus} tone="accent" size={Math.min(26, width / 2)} />}
    </View>
  )
}

import type { LucideIconData } from "@lucide/icons"
import { Pressable } from "react-native"

import { InlineIcon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"

type PanelButtonProps = {
  icon: LucideIconData
  label: string
  onPress: () => void
  "aria-label"?: string
}

/** A text button in gold, for a HeroPanel. */
export function PanelButton({
  icon,
  label,
  onPress,
  "aria-label": accessibleName = label,
}: PanelButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      onPress={() => onPress()}
      className="min-h-11 flex-row items-center gap-1.5 self-center px-1.5 active:opacity-60"
    >
      <InlineIcon icon={icon} tone="gold" size={16} />
      <Text variant="labelStrong" tone="gold">
        {label}
      </Text>
    </Pressable>
  )
}

import type { ReactNode } from "react"
import { View } from "react-native"

import { playSelectionHaptic } from "@/lib/theme/haptics"
import { Check } from "@/lib/theme/icons"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"

import { Icon } from "./Icon"
import { Surface } from "./Surface"

type RadioCardProps = {
  /** The accessible name. */
  label: string
  isSelected: boolean
  onSelect: () => void
  /** Must leave the top right corner free for the check mark. */
  children: ReactNode
  isDisabled?: boolean
  className?: string
}

export function RadioCard({
  label,
  isSelected,
  onSelect,
  children,
  isDisabled = false,
  className,
}: RadioCardProps) {
  function selectCard() {
    playSelectionHaptic()
    onSelect()
  }

  return (
    <Surface
      aria-label={label}
      isDisabled={isDisabled}
      isSelected={isSelected}
      onPress={selectCard}
      className={mergeClassNames("p-3.5", isDisabled && !isSelected && "opacity-45", className)}
    >
      {children}
      {isSelected && (
        <View className="absolute top-3.5 right-3.5 size-5 items-center justify-center rounded-full bg-primary">
          <Icon icon={Check} tone="onPrimary" size={14} />
        </View>
      )}
    </Surface>
  )
}

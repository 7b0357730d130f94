import type { LucideIconData } from "@lucide/icons"
import { Pressable } from "react-native"

import { mergeClassNames } from "@/lib/theme/mergeClassNames"
import type { Tone } from "@/lib/theme/tones"

import { Icon } from "./Icon"

const VARIANT_CLASSES = { plain: "", filled: "bg-surface-muted" }

type IconButtonProps = {
  icon: LucideIconData
  label: string
  onPress: () => void
  variant?: keyof typeof VARIANT_CLASSES
  tone?: Tone
  /** When defined, the button is a toggle with the role "switch". */
  isChecked?: boolean
  isDisabled?: boolean
  className?: string
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  tone = "default",
  isChecked,
  isDisabled = false,
  className,
}: IconButtonProps) {
  return (
    <Pressable
      role={isChecked === undefined ? "button" : "switch"}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={mergeClassNames(
        "size-11 items-center justify-center rounded-full",
        VARIANT_CLASSES[variant],
        isChecked && "bg-primary",
        isDisabled ? "opacity-35" : "active:opacity-60",
        className,
      )}
    >
      <Icon icon={icon} tone={isChecked ? "onPrimary" : tone} size={22} />
    </Pressable>
  )
}

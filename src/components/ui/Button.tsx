import type { LucideIconData } from "@lucide/icons"
import { Pressable, View } from "react-native"

import { mergeClassNames } from "@/lib/theme/mergeClassNames"
import type { Tone } from "@/lib/theme/tones"

import { InlineIcon } from "./Icon"
import { Spinner } from "./Spinner"
import { Text } from "./Text"

const VARIANTS = {
  primary: {
    tone: "onPrimary",
    className: "mb-[3px] bg-primary",
    pressedClassName: "mt-[3px] mb-0",
  },
  secondary: { tone: "default", className: "bg-surface-muted", pressedClassName: "opacity-70" },
  ghost: { tone: "accent", className: "min-h-11 px-2", pressedClassName: "opacity-60" },
  danger: { tone: "danger", className: "bg-danger-muted", pressedClassName: "opacity-70" },
} satisfies Record<string, { tone: Tone; className: string; pressedClassName: string }>

const SIZES = {
  regular: { className: "min-h-13 px-5", textVariant: "bodyStrong", iconSize: 20 },
  compact: { className: "min-h-9.5 px-4", textVariant: "labelStrong", iconSize: 17 },
} as const

type ButtonProps = {
  label: string
  onPress: () => void
  variant?: keyof typeof VARIANTS
  size?: keyof typeof SIZES
  icon?: LucideIconData
  isLoading?: boolean
  isDisabled?: boolean
  className?: string
  "aria-label"?: string
}

/** A button that the receiving component styles and positions. */
export type Action = {
  label: string
  onPress: () => void
  icon?: LucideIconData
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  isLoading = false,
  isDisabled = false,
  className,
  "aria-label": accessibleName = label,
}: ButtonProps) {
  const { tone } = VARIANTS[variant]
  const { textVariant, iconSize } = SIZES[size]

  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={mergeClassNames(
        "min-h-11 min-w-11 justify-center",
        isDisabled && "opacity-45",
        className,
      )}
    >
      {({ pressed }) => (
        <View>
          {variant === "primary" && (
            <View className="absolute inset-x-0 top-[3px] bottom-0 rounded-control bg-primary-shadow" />
          )}
          <View
            className={mergeClassNames(
              "flex-row items-center justify-center gap-2 rounded-control py-2",
              SIZES[size].className,
              VARIANTS[variant].className,
              pressed && VARIANTS[variant].pressedClassName,
            )}
          >
            {isLoading && <Spinner tone={tone} />}
            {icon && !isLoading && <InlineIcon icon={icon} tone={tone} size={iconSize} />}
            <Text variant={textVariant} tone={tone} className="shrink text-center">
              {label}
            </Text>
          </View>
        </View>
      )}
    </Pressable>
  )
}

import { Pressable, View, type ViewProps } from "react-native"

import { mergeClassNames } from "@/lib/theme/mergeClassNames"

type SurfaceProps = ViewProps & {
  onPress?: () => void
  /** When defined with `onPress`, the surface is one choice of several, with the role "radio". */
  isSelected?: boolean
  isDisabled?: boolean
}

export function Surface({
  onPress,
  isSelected,
  isDisabled,
  className,
  ...viewProps
}: SurfaceProps) {
  const surfaceClassName = mergeClassNames(
    "rounded-surface border border-border bg-surface p-4",
    isSelected && "border-accent bg-surface-muted ring-1 ring-accent",
    onPress && !isDisabled && "active:opacity-75",
    className,
  )

  if (!onPress) return <View className={surfaceClassName} {...viewProps} />

  return (
    <Pressable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={surfaceClassName}
      {...viewProps}
    />
  )
}

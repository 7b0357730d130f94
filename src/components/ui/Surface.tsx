import { Pressable, View, type ViewProps } from "react-native"

import { mergeClassNames } from "@/lib/theme/mergeClassNames"

type SurfaceProps = ViewProps & {
  onPress?: () => void
  /** When defined with `onPress`, the surface is one choice of several, with the role "radio". */
  isSelected?: boolean
}

export function Surface({ onPress, isSelected, className, ...viewProps }: SurfaceProps) {
  const surfaceClassName = mergeClassNames(
    "rounded-surface border border-border bg-surface p-4",
    isSelected && "border-accent bg-surface-muted ring-1 ring-accent",
    onPress && "active:opacity-75",
    className,
  )

  if (!onPress) return <View className={surfaceClassName} {...viewProps} />

  return (
    <Pressable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={surfaceClassName}
      {...viewProps}
    />
  )
}

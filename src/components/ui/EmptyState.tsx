import type { LucideIconData } from "@lucide/icons"
import type { ReactNode } from "react"
import { View } from "react-native"

import { useScaledWidth } from "@/lib/theme/layout"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"

import { Button, type Action } from "./Button"
import { IconBadge } from "./IconBadge"
import { Text } from "./Text"

/** In points, at font scale 1. */
const MAX_TEXT_WIDTH = 320

type EmptyStateProps = {
  title: string
  body?: string
  illustration?: ReactNode
  /** Drawn in a badge, for a state that has no `illustration`. */
  icon?: LucideIconData
  /** Shown as the screen's primary button. Other buttons go in `children`. */
  action?: Action
  children?: ReactNode
  className?: string
}

export function EmptyState({
  title,
  body,
  illustration,
  icon,
  action,
  children,
  className,
}: EmptyStateProps) {
  const maxWidth = useScaledWidth(MAX_TEXT_WIDTH)

  return (
    <View className={mergeClassNames("grow items-center justify-center gap-5 py-6", className)}>
      {illustration}
      {icon && <IconBadge icon={icon} hue="violet" size={72} />}
      <View className="w-full gap-2" style={{ maxWidth }}>
        <Text variant="title" isHeading className="text-center">
          {title}
        </Text>
        {body !== undefined && (
          <Text tone="muted" className="text-center">
            {body}
          </Text>
        )}
      </View>
      {(action || children) && (
        <View className="w-full max-w-100 gap-2 pt-1">
          {action && <Button {...action} />}
          {children}
        </View>
      )}
    </View>
  )
}

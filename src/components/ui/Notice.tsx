import type { LucideIconData } from "@lucide/icons"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { CircleAlert, Info, X } from "@/lib/theme/icons"
import { useScaledWidth } from "@/lib/theme/layout"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"

import { Button, type Action } from "./Button"
import { InlineIcon } from "./Icon"
import { IconButton } from "./IconButton"
import { Text } from "./Text"
import { useVoiceOverAnnouncement } from "./useVoiceOverAnnouncement"

/** In points, at font scale 1. */
const MIN_TEXT_WIDTH = 208

const VARIANTS = {
  info: { background: "bg-surface-muted", tone: "accent", defaultIcon: Info, role: undefined },
  danger: {
    background: "bg-danger-muted",
    tone: "danger",
    defaultIcon: CircleAlert,
    role: "alert",
  },
} as const

type NoticeProps = {
  title?: string
  body?: string
  variant?: keyof typeof VARIANTS
  icon?: LucideIconData
  action?: Action
  onDismiss?: () => void
  className?: string
}

export function Notice({
  title,
  body,
  variant = "info",
  icon,
  action,
  onDismiss,
  className,
}: NoticeProps) {
  const { t } = useTranslation()
  const { background, tone, defaultIcon, role } = VARIANTS[variant]
  const minTextWidth = useScaledWidth(MIN_TEXT_WIDTH)
  // Only the first text leaves room for the dismiss button.
  const dismissPadding = onDismiss && "pr-8"
  useVoiceOverAnnouncement(role === "alert" ? (title ?? body) : undefined)

  return (
    <View
      className={mergeClassNames("flex-row rounded-surface pr-1.5 pl-3.5", background, className)}
    >
      <View className="pt-3.5 pr-3">
        <InlineIcon icon={icon ?? defaultIcon} tone={tone} />
      </View>
      {/* The action wraps below the text when both do not fit in one row. */}
      <View className="flex-1 flex-row flex-wrap items-center py-1.5">
        <View
          accessible
          role={role}
          aria-live="polite"
          className="shrink grow gap-0.5 py-2 pr-3"
          style={{ flexBasis: onDismiss ? "100%" : minTextWidth }}
        >
          {title !== undefined && (
            <Text variant="labelStrong" className={dismissPadding}>
              {title}
            </Text>
          )}
          {body !== undefined && (
            <Text
              variant="bodySmall"
              tone={title === undefined ? "default" : "muted"}
              className={title === undefined ? dismissPadding : undefined}
            >
              {body}
            </Text>
          )}
        </View>
        {action && (
          <Button variant="ghost" size="compact" className="-my-1 -ml-2 shrink" {...action} />
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon={X}
          tone="muted"
          label={t("common.dismiss")}
          onPress={onDismiss}
          className="absolute top-0.5 right-1.5"
        />
      )}
    </View>
  )
}

import { useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ChevronLeft, X } from "@/lib/theme/icons"

import { IconButton } from "./IconButton"
import { FontScaleLimitContext, MAX_BAR_FONT_SCALE, Text } from "./Text"

type ScreenHeaderProps = {
  title?: string
  onBack?: () => void
  onClose?: () => void
  actions?: ReactNode
  /** Centre content other than a title, such as a step indicator. */
  children?: ReactNode
}

export function ScreenHeader({ title, onBack, onClose, actions, children }: ScreenHeaderProps) {
  const { t } = useTranslation()
  const [actionsWidth, setActionsWidth] = useState(0)
  const hasCenter = title !== undefined || children !== undefined

  return (
    <FontScaleLimitContext value={MAX_BAR_FONT_SCALE}>
      <View className="min-h-15 flex-row items-center gap-2 py-1.5">
        {/* As wide as the actions, which centres the title. It shrinks first when the title is long. */}
        <View className="min-w-8 shrink-[100000] flex-row" style={{ width: actionsWidth }}>
          {onBack && (
            <IconButton
              icon={ChevronLeft}
              label={t("common.back")}
              onPress={onBack}
              className="-ml-3"
            />
          )}
          {onClose && (
            <IconButton icon={X} label={t("common.close")} onPress={onClose} className="-ml-3" />
          )}
        </View>
        <View className="shrink grow items-center">
          {title !== undefined && (
            <Text variant="heading" isHeading numberOfLines={2} className="text-center">
              {title}
            </Text>
          )}
          {children}
        </View>
        <View
          className="min-w-8 flex-row items-center justify-end"
          onLayout={
            hasCenter ? event => setActionsWidth(event.nativeEvent.layout.width) : undefined
          }
        >
          {actions}
        </View>
      </View>
    </FontScaleLimitContext>
  )
}

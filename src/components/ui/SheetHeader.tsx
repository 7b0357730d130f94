import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { X } from "@/lib/theme/icons"

import { IconButton } from "./IconButton"
import { FontScaleLimitContext, MAX_BAR_FONT_SCALE, Text } from "./Text"

type SheetHeaderProps = {
  title: string
  caption?: string
  onClose: () => void
}

export function SheetHeader({ title, caption, onClose }: SheetHeaderProps) {
  const { t } = useTranslation()

  return (
    <FontScaleLimitContext value={MAX_BAR_FONT_SCALE}>
      <View className="flex-row items-center gap-1">
        <Text variant="heading" isHeading numberOfLines={2} className="flex-1">
          {title}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" tone="muted" className="max-w-1/3 text-right">
            {caption}
          </Text>
        )}
        <IconButton
          icon={X}
          tone="muted"
          label={t("common.close")}
          onPress={onClose}
          className="-mr-2.5"
        />
      </View>
    </FontScaleLimitContext>
  )
}

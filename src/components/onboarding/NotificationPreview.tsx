import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { Bell } from "@/lib/theme/icons"

export function NotificationPreview() {
  const { t } = useTranslation()

  return (
    <View className="flex-row items-center gap-3 rounded-control bg-on-hero/10 p-3.5">
      <Icon icon={Bell} tone="gold" size={22} />
      <View className="flex-1">
        <Text variant="labelStrong" tone="onHero">
          {t("reminders.notificationTitle")}
        </Text>
        <Text variant="bodySmall" tone="onHeroMuted">
          {t("reminders.notificationBody")}
        </Text>
      </View>
    </View>
  )
}

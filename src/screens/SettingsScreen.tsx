import Constants from "expo-constants"
import Download from "lucide-react-native/icons/download"
import { useTranslation } from "react-i18next"

import { AppLockRow } from "@/components/appLock/AppLockRow"
import { AppearanceRow } from "@/components/settings/AppearanceRow"
import { LanguageRow } from "@/components/settings/LanguageRow"
import { ReminderSection } from "@/components/settings/ReminderSection"
import { ProfileSummary } from "@/components/settings/ProfileSummary"
import { SubscriptionRows } from "@/components/settings/SubscriptionRows"
import { ListRow } from "@/components/ui/ListRow"
import { ListSection } from "@/components/ui/ListSection"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollScreen } from "@/components/ui/ScrollScreen"
import { Text } from "@/components/ui/Text"
import type { RootScreenProps } from "@/navigation/routes"

export function SettingsScreen({ navigation }: RootScreenProps<"Settings">) {
  const { t } = useTranslation()

  return (
    <ScrollScreen header={<ScreenHeader title={t("settings.title")} onBack={navigation.goBack} />}>
      <ProfileSummary />
      <ListSection title={t("settings.sections.account")}>
        <SubscriptionRows />
      </ListSection>
      <ReminderSection />
      <ListSection title={t("settings.sections.journal")}>
        <AppLockRow />
        <AppearanceRow />
        <LanguageRow />
        <ListRow
          icon={Download}
          label={t("settings.dataTransfer")}
          onPress={() => navigation.navigate("DataTransfer")}
        />
      </ListSection>
      <Text variant="caption" tone="muted" className="pt-2 text-center">
        {t("settings.version", { version: Constants.expoConfig?.version })}
      </Text>
    </ScrollScreen>
  )
}

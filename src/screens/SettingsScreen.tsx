import Constants from "expo-constants"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { AccountRow } from "@/components/account/AccountRow"
import { EraseJournalSection } from "@/components/account/EraseJournalSection"
import { SubscriptionRows } from "@/components/billing/SubscriptionRows"
import { ShareLogSection } from "@/components/logging/ShareLog"
import { ProfileSummary } from "@/components/profile/ProfileSummary"
import { ReminderSection } from "@/components/reminders/ReminderSection"
import { AppearanceRow } from "@/components/settings/AppearanceRow"
import { AppLockRow } from "@/components/settings/appLock/AppLockRow"
import { LanguageRow } from "@/components/settings/LanguageRow"
import { LegalLinks } from "@/components/settings/LegalLinks"
import { ListRow } from "@/components/ui/ListRow"
import { ListSection } from "@/components/ui/ListSection"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollScreen } from "@/components/ui/ScrollScreen"
import { Text } from "@/components/ui/Text"
import { useUserId } from "@/lib/account/store"
import { Download, Trash } from "@/lib/theme/icons"
import type { RootScreenProps } from "@/navigation/routes"

export function SettingsScreen({ navigation }: RootScreenProps<"Settings">) {
  const { t } = useTranslation()
  const isGuest = useUserId() === null

  return (
    <ScrollScreen header={<ScreenHeader title={t("settings.title")} onBack={navigation.goBack} />}>
      <ProfileSummary />
      <ListSection title={t("settings.sections.account")}>
        <AccountRow />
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
        <ListRow
          icon={Trash}
          label={t("deletion.list.title")}
          onPress={() => navigation.navigate("RecentlyDeleted")}
        />
      </ListSection>
      <ShareLogSection />
      {isGuest && <EraseJournalSection />}
      <View>
        <LegalLinks />
        <Text variant="caption" tone="muted" className="text-center">
          {t("settings.version", { version: Constants.expoConfig?.version })}
        </Text>
      </View>
    </ScrollScreen>
  )
}

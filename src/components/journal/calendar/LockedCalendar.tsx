import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { EmptyState } from "@/components/ui/EmptyState"
import { ScrollScreen } from "@/components/ui/ScrollScreen"
import { TabHeader } from "@/components/ui/TabHeader"
import { Lock } from "@/lib/theme/icons"

import { BlurredPreview } from "./BlurredPreview"
import { SampleCalendar } from "./SampleCalendar"

export function LockedCalendar() {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <ScrollScreen header={<TabHeader title={t("tabs.Calendar")} />} className="gap-5 pt-0">
      <BlurredPreview>
        <SampleCalendar />
      </BlurredPreview>
      <EmptyState
        title={t("calendar.locked.title")}
        body={t("calendar.locked.body")}
        action={{
          icon: Lock,
          label: t("common.unlock"),
          onPress: () => navigation.navigate("Paywall"),
        }}
        className="grow-0 gap-3 py-0"
      />
    </ScrollScreen>
  )
}

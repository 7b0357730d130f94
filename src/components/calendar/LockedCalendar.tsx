import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { ScrollScreen } from "@/components/ui/ScrollScreen"
import { TabHeader } from "@/components/ui/TabHeader"

import { CalendarPreview } from "./CalendarPreview"

export function LockedCalendar() {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <ScrollScreen
      header={<TabHeader title={t("tabs.Calendar")} />}
      footer={<Button label={t("common.unlock")} onPress={() => navigation.navigate("Paywall")} />}
      className="py-0"
    >
      <CalendarPreview />
      <EmptyState
        title={t("calendar.locked.title")}
        body={t("calendar.locked.body")}
        className="py-2"
      />
    </ScrollScreen>
  )
}

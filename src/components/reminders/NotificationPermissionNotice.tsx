import BellOff from "lucide-react-native/icons/bell-off"
import { useTranslation } from "react-i18next"

import { Notice } from "@/components/ui/Notice"
import { showToast } from "@/components/ui/showToast"
import { useIsNotificationPermissionDenied } from "@/lib/reminders/queries"
import { useServices } from "@/lib/services"

export function NotificationPermissionNotice() {
  const { t } = useTranslation()
  const { systemSettings } = useServices()
  const { data: isPermissionDenied } = useIsNotificationPermissionDenied()

  if (!isPermissionDenied) return null

  function openSystemSettings() {
    systemSettings.openAppSettings().catch(() => showToast(t("common.actionFailed"), "error"))
  }

  return (
    <Notice
      icon={BellOff}
      title={t("reminders.permissionDenied")}
      action={{ label: t("common.openSettings"), onPress: openSystemSettings }}
      className="mx-2 mb-2 rounded-control pl-2"
    />
  )
}

import { useTranslation } from "react-i18next"

import { Notice } from "@/components/ui/Notice"
import { showActionError } from "@/components/ui/showToast"
import { useIsNotificationPermissionDenied } from "@/lib/reminders/queries"
import { useServices } from "@/lib/services"
import { BellOff } from "@/lib/theme/icons"

type NotificationPermissionNoticeProps = { className?: string }

export function NotificationPermissionNotice({ className }: NotificationPermissionNoticeProps) {
  const { t } = useTranslation()
  const { systemSettings } = useServices()
  const { data: isPermissionDenied } = useIsNotificationPermissionDenied()

  if (!isPermissionDenied) return null

  function openSystemSettings() {
    systemSettings.openAppSettings().catch(showActionError)
  }

  return (
    <Notice
      icon={BellOff}
      title={t("reminders.permissionDenied")}
      action={{ label: t("common.openSettings"), onPress: openSystemSettings }}
      className={className}
    />
  )
}

import { useTranslation } from "react-i18next"

import { showToast } from "@/components/ui/showToast"
import { SwitchRow } from "@/components/ui/SwitchRow"
import { useAuthenticateOwner, useIsAppLockAvailable } from "@/lib/settings/appLock/queries"
import { useSettingsStore, useUpdateSettings } from "@/lib/settings/store"
import { LockKeyhole } from "@/lib/theme/icons"

export function AppLockRow() {
  const { t } = useTranslation()
  const isEnabled = useSettingsStore(settings => settings.isAppLockEnabled)
  const isAvailable = useIsAppLockAvailable()
  const settingsUpdate = useUpdateSettings()
  const errorHandler = { onError: () => showToast(t("appLock.changeFailed"), "error") }
  const authentication = useAuthenticateOwner(() =>
    settingsUpdate.mutate({ isAppLockEnabled: !isEnabled }, errorHandler),
  )

  function getDescription() {
    if (!isAvailable) return t("appLock.needsPasscode")
    return isEnabled ? t("appLock.description") : undefined
  }

  return (
    <SwitchRow
      icon={LockKeyhole}
      label={t("appLock.label")}
      description={getDescription()}
      isChecked={isEnabled && isAvailable}
      isDisabled={authentication.isPending}
      onChange={() =>
        isAvailable
          ? authentication.mutate(t("appLock.confirmPrompt"), errorHandler)
          : showToast(t("appLock.needsPasscode"), "info")
      }
    />
  )
}

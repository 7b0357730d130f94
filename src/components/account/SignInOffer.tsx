import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { Notice } from "@/components/ui/Notice"
import { showSaveError } from "@/components/ui/showToast"
import { useLatestSession } from "@/lib/account/store"
import { useLatestReadings } from "@/lib/readings/queries"
import { useServices } from "@/lib/services"
import { useSettingsStore, useUpdateSettings } from "@/lib/settings/store"
import { CloudUpload } from "@/lib/theme/icons"

const MIN_READING_COUNT = 3

export function SignInOffer() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { apiUrl } = useServices()
  const session = useLatestSession()
  const isDismissed = useSettingsStore(settings => settings.hasDismissedSignInOffer)
  const { mutate: updateSettings } = useUpdateSettings()
  const readingCount = useLatestReadings().data?.readings.length ?? 0

  if (apiUrl === null || session || isDismissed || readingCount < MIN_READING_COUNT) return null

  return (
    <Notice
      icon={CloudUpload}
      title={t("account.signIn.title")}
      body={t("account.signIn.offer")}
      action={{ label: t("account.signIn.action"), onPress: () => navigation.navigate("SignIn") }}
      onDismiss={() =>
        updateSettings({ hasDismissedSignInOffer: true }, { onError: showSaveError })
      }
    />
  )
}

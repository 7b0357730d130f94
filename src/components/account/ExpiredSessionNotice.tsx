import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { Notice } from "@/components/ui/Notice"
import { showSaveError } from "@/components/ui/showToast"
import { useClearSessionFlag, useSessionFlag } from "@/lib/account/queries"
import { KeyRound } from "@/lib/theme/icons"

export function ExpiredSessionNotice() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isDue = useSessionFlag("expiryNotice")
  const { mutate: clearFlag } = useClearSessionFlag()
  if (!isDue) return null

  return (
    <Notice
      icon={KeyRound}
      title={t("account.ended.expired.title")}
      body={t("account.ended.expired.body")}
      action={{ label: t("account.signIn.action"), onPress: () => navigation.navigate("SignIn") }}
      onDismiss={() => clearFlag("expiryNotice", { onError: showSaveError })}
    />
  )
}

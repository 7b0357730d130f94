import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { useLatestSession } from "@/lib/account/store"
import { useServices } from "@/lib/services"

/** Leads from an empty journal to the sign-in, as on a new phone. */
export function ExistingAccountButton() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { apiUrl } = useServices()
  const session = useLatestSession()

  if (apiUrl === null || (session && session.status !== "signedOut")) return null

  return (
    <Button
      variant="ghost"
      size="compact"
      label={t("account.signIn.hasAccount")}
      onPress={() => navigation.navigate("SignIn")}
    />
  )
}

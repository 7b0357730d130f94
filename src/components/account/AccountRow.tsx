import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { ListRow } from "@/components/ui/ListRow"
import { useLatestSession } from "@/lib/account/store"
import { useServices } from "@/lib/services"
import { CloudOff, CloudUpload, KeyRound } from "@/lib/theme/icons"

import { SyncRow } from "./sync/SyncRow"

/** The account's row in Settings. */
export function AccountRow() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { apiUrl } = useServices()
  const status = useLatestSession()?.status

  if (status === "active") return <SyncRow onPress={() => navigation.navigate("Account")} />
  if (status === "expired") {
    return (
      <ListRow
        icon={KeyRound}
        label={t("account.ended.expired.title")}
        onPress={() => navigation.navigate("Account")}
      />
    )
  }
  if (apiUrl === null) {
    return (
      <ListRow
        icon={CloudOff}
        label={t("account.unavailable.title")}
        description={t("account.unavailable.body")}
      />
    )
  }
  return (
    <ListRow
      icon={CloudUpload}
      value={t("account.signIn.action")}
      label={t("account.signIn.hint")}
      onPress={() => navigation.navigate("SignIn")}
    />
  )
}

import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { Notice } from "@/components/ui/Notice"
import { UserRoundX } from "@/lib/theme/icons"

export function DeletedAccountNotice() {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <Notice
      icon={UserRoundX}
      title={t("account.ended.accountDeleted.title")}
      body={t("account.remainingJournal.body")}
      action={{
        label: t("account.remainingJournal.choose"),
        onPress: () => navigation.navigate("Account"),
      }}
    />
  )
}

import { useNavigation } from "@react-navigation/native"
import UserRoundX from "lucide-react-native/icons/user-round-x"
import { useTranslation } from "react-i18next"

import { Notice } from "@/components/ui/Notice"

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

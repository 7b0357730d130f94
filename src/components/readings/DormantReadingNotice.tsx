import { useNavigation } from "@react-navigation/native"
import Moon from "lucide-react-native/icons/moon"
import { useTranslation } from "react-i18next"

import { Notice } from "@/components/ui/Notice"

export function DormantReadingNotice() {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <Notice
      icon={Moon}
      title={t("reading.dormant.savedTitle")}
      body={t("reading.dormant.body")}
      action={{ label: t("common.unlock"), onPress: () => navigation.navigate("Paywall") }}
    />
  )
}

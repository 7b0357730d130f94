import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { Notice } from "@/components/ui/Notice"
import { Hourglass } from "@/lib/theme/icons"
import { useDateFormatter } from "@/lib/time/useDateFormatter"

type QuotaNoticeProps = { renewsAt: Date }

export function QuotaNotice({ renewsAt }: QuotaNoticeProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatDate } = useDateFormatter()

  return (
    <Notice
      icon={Hourglass}
      title={t("editor.quota.title")}
      body={t("editor.quota.body", { date: formatDate(renewsAt, "shortDayMonth") })}
      action={{ label: t("common.unlock"), onPress: () => navigation.navigate("Paywall") }}
    />
  )
}

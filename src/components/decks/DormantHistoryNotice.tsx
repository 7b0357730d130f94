import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { Notice } from "@/components/ui/Notice"
import { Moon } from "@/lib/theme/icons"

type DormantHistoryNoticeProps = { subject: "deck" | "card" }

/** Says that a deck's or a card's page omits dormant readings. */
export function DormantHistoryNotice({ subject }: DormantHistoryNoticeProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <Notice
      icon={Moon}
      body={t(`decks.dormant.${subject}`)}
      action={{ label: t("common.unlock"), onPress: () => navigation.navigate("Paywall") }}
    />
  )
}

import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { Notice } from "@/components/ui/Notice"
import { useIsPremium } from "@/lib/billing/store"
import { Moon } from "@/lib/theme/icons"

type DormantImportNoticeProps = { count: number; stage: "preview" | "result" }

export function DormantImportNotice({ count, stage }: DormantImportNoticeProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isPremium = useIsPremium()
  if (isPremium || count === 0) return null
  return (
    <Notice
      icon={Moon}
      title={t(`importing.dormant.${stage}`, { count })}
      body={t("importing.dormant.body", { count })}
      action={
        stage === "result"
          ? { label: t("common.unlock"), onPress: () => navigation.navigate("Paywall") }
          : undefined
      }
    />
  )
}

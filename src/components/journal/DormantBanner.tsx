import { useNavigation } from "@react-navigation/native"
import Moon from "lucide-react-native/icons/moon"
import { useTranslation } from "react-i18next"

import { Notice } from "@/components/ui/Notice"
import { useDormantCount } from "@/lib/readings/queries"

type DormantBannerProps = {
  /** Omits the body, which above the keyboard would take the space of the first result. */
  isCompact?: boolean
  className?: string
}

export function DormantBanner({ isCompact = false, className }: DormantBannerProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { data: dormantCount = 0 } = useDormantCount()

  if (dormantCount === 0) return null

  return (
    <Notice
      icon={Moon}
      title={t("journal.dormant.title", { count: dormantCount })}
      body={isCompact ? undefined : t("journal.dormant.body", { count: dormantCount })}
      action={{ label: t("common.unlock"), onPress: () => navigation.navigate("Paywall") }}
      className={className}
    />
  )
}

import { useNavigation } from "@react-navigation/native"
import Plus from "lucide-react-native/icons/plus"
import { useTranslation } from "react-i18next"

import { DecorativeCardFan } from "@/components/cards/DecorativeCardFan"
import { EmptyState } from "@/components/ui/EmptyState"
import { useIsShortScreen } from "@/lib/theme/layout"

type EmptyStatisticsProps = { missingReadingCount: number }

export function EmptyStatistics({ missingReadingCount }: EmptyStatisticsProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isShortScreen = useIsShortScreen()

  return (
    <EmptyState
      illustration={<DecorativeCardFan cardWidth={isShortScreen ? 44 : 80} />}
      title={t("statistics.empty.title")}
      body={t("statistics.empty.body", { count: missingReadingCount })}
      className="gap-4 py-0"
      action={{
        icon: Plus,
        label: t("reading.new"),
        onPress: () => navigation.navigate("ReadingEditor"),
      }}
    />
  )
}

import { useNavigation } from "@react-navigation/native"
import Plus from "lucide-react-native/icons/plus"
import { useTranslation } from "react-i18next"

import { DecorativeCardFan } from "@/components/cards/DecorativeCardFan"
import { EmptyState } from "@/components/ui/EmptyState"
import { useIsShortScreen } from "@/lib/theme/layout"

export function EmptyJournal() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isShortScreen = useIsShortScreen()

  return (
    <EmptyState
      illustration={<DecorativeCardFan cardWidth={isShortScreen ? 44 : 80} />}
      title={t("journal.empty.title")}
      body={t("journal.empty.body")}
      className="gap-4 py-0"
      action={{
        icon: Plus,
        label: t("journal.empty.action"),
        onPress: () => navigation.navigate("ReadingEditor"),
      }}
    />
  )
}

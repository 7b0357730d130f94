import { useNavigation } from "@react-navigation/native"
import Plus from "lucide-react-native/icons/plus"
import { useTranslation } from "react-i18next"

import { DecorativeCardFan } from "@/components/cards/DecorativeCardFan"
import { EmptyState } from "@/components/ui/EmptyState"

export function EmptyJournal() {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <EmptyState
      illustration={<DecorativeCardFan cardWidth={80} />}
      title={t("journal.empty.title")}
      body={t("journal.empty.body")}
      action={{
        icon: Plus,
        label: t("journal.empty.action"),
        onPress: () => navigation.navigate("ReadingEditor"),
      }}
    />
  )
}

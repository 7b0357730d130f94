import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { QuotaBadge } from "@/components/billing/QuotaBadge"
import { Button } from "@/components/ui/Button"
import { Plus } from "@/lib/theme/icons"

export function NewReadingAction() {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <View>
      <Button
        icon={Plus}
        label={t("reading.new")}
        onPress={() => navigation.navigate("ReadingEditor")}
      />
      <QuotaBadge />
    </View>
  )
}

import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { EmptyState } from "@/components/ui/EmptyState"
import { Feather, Moon } from "@/lib/theme/icons"

type UnavailableReadingProps = { isDormant: boolean }

export function UnavailableReading({ isDormant }: UnavailableReadingProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()

  if (isDormant) {
    return (
      <EmptyState
        icon={Moon}
        title={t("reading.dormant.title")}
        body={t("reading.dormant.body")}
        action={{ label: t("common.unlock"), onPress: () => navigation.navigate("Paywall") }}
      />
    )
  }

  return (
    <EmptyState
      icon={Feather}
      title={t("reading.notFound.title")}
      body={t("reading.notFound.body")}
      action={{
        label: t("reading.notFound.action"),
        onPress: () => navigation.navigate("Tabs", { screen: "Journal" }, { pop: true }),
      }}
    />
  )
}

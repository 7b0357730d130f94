import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { ScreenHeader } from "@/components/ui/ScreenHeader"

type ImportHeaderProps = { actions?: ReactNode }

export function ImportHeader({ actions }: ImportHeaderProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <ScreenHeader
      title={t("importing.title")}
      onBack={() => navigation.goBack()}
      actions={actions}
    />
  )
}

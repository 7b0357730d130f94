import { useTranslation } from "react-i18next"

import { SpreadsheetImportRow } from "@/components/import/SpreadsheetImportRow"
import { ListSection } from "@/components/ui/ListSection"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollScreen } from "@/components/ui/ScrollScreen"
import type { RootScreenProps } from "@/navigation/routes"

export function DataTransferScreen({ navigation }: RootScreenProps<"DataTransfer">) {
  const { t } = useTranslation()

  return (
    <ScrollScreen
      header={<ScreenHeader title={t("settings.dataTransfer")} onBack={navigation.goBack} />}
    >
      <ListSection>
        <SpreadsheetImportRow />
      </ListSection>
    </ScrollScreen>
  )
}

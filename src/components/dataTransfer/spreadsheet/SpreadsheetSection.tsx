import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { ListRow } from "@/components/ui/ListRow"
import { ListSection } from "@/components/ui/ListSection"
import { FileInput, FileSpreadsheet } from "@/lib/theme/icons"

type SpreadsheetSectionProps = { onExport: () => void }

export function SpreadsheetSection({ onExport }: SpreadsheetSectionProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <ListSection>
      <ListRow
        icon={FileSpreadsheet}
        label={t("importing.export.label")}
        description={t("importing.export.description")}
        onPress={onExport}
      />
      <ListRow
        icon={FileInput}
        label={t("importing.entry.label")}
        description={t("importing.entry.description")}
        onPress={() => navigation.navigate("SpreadsheetImport")}
      />
    </ListSection>
  )
}

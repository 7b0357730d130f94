import { useNavigation } from "@react-navigation/native"
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet"
import { useTranslation } from "react-i18next"

import { ListRow } from "@/components/ui/ListRow"

export function SpreadsheetImportRow() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <ListRow
      icon={FileSpreadsheet}
      label={t("importing.entry.label")}
      description={t("importing.entry.description")}
      onPress={() => navigation.navigate("SpreadsheetImport")}
    />
  )
}

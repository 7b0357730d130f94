import { useTranslation } from "react-i18next"

import { BackupFlow } from "@/components/dataTransfer/backup/BackupFlow"
import { RestoreFlow } from "@/components/dataTransfer/backup/RestoreFlow"
import { useBackupPicker } from "@/components/dataTransfer/backup/useBackupPicker"
import { PdfFlow } from "@/components/dataTransfer/pdf/PdfFlow"
import { PdfOffer } from "@/components/dataTransfer/pdf/PdfOffer"
import { SpreadsheetExportFlow } from "@/components/dataTransfer/spreadsheet/SpreadsheetExportFlow"
import { SpreadsheetSection } from "@/components/dataTransfer/spreadsheet/SpreadsheetSection"
import { ListRow } from "@/components/ui/ListRow"
import { ListSection } from "@/components/ui/ListSection"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollScreen } from "@/components/ui/ScrollScreen"
import { useWriteBackup } from "@/lib/dataTransfer/backup/queries"
import { useCreateBookPdfs } from "@/lib/dataTransfer/pdf/queries"
import { useWriteSpreadsheet } from "@/lib/dataTransfer/spreadsheet/queries"
import { Archive, ArchiveRestore } from "@/lib/theme/icons"
import type { RootScreenProps } from "@/navigation/routes"

export function DataTransferScreen({ navigation }: RootScreenProps<"DataTransfer">) {
  const { t } = useTranslation()
  const pdfTask = useCreateBookPdfs()
  const backupTask = useWriteBackup()
  const spreadsheetTask = useWriteSpreadsheet()
  const { validation, isPicking, pickBackup } = useBackupPicker()

  if (pdfTask.status !== "idle") return <PdfFlow task={pdfTask} />
  if (backupTask.status !== "idle") return <BackupFlow task={backupTask} />
  if (spreadsheetTask.status !== "idle") return <SpreadsheetExportFlow task={spreadsheetTask} />
  if (validation.status !== "idle") {
    return <RestoreFlow validation={validation} onPickFile={pickBackup} />
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title={t("settings.dataTransfer")} onBack={navigation.goBack} />}
    >
      <PdfOffer onSelect={pdfTask.start} />
      <ListSection footer={t("exporting.footer")}>
        <ListRow
          icon={Archive}
          label={t("exporting.backup.label")}
          description={t("exporting.backup.description")}
          onPress={backupTask.start}
        />
        <ListRow
          icon={ArchiveRestore}
          label={t("exporting.restore.label")}
          description={t("exporting.restore.description")}
          isLoading={isPicking}
          onPress={pickBackup}
        />
      </ListSection>
      <SpreadsheetSection onExport={spreadsheetTask.start} />
    </ScrollScreen>
  )
}

import { useTranslation } from "react-i18next"

import { EmptyState } from "@/components/ui/EmptyState"
import { ScrollScreen } from "@/components/ui/ScrollScreen"
import { ImportError } from "@/lib/dataTransfer/spreadsheet/format/errors"
import {
  MAX_COLUMN_COUNT,
  MAX_FILE_MEGABYTES,
  MAX_ROW_COUNT,
} from "@/lib/dataTransfer/spreadsheet/format/types"
import { FileSpreadsheet } from "@/lib/theme/icons"

import { ImportHeader } from "./ImportHeader"

const LIMITS = {
  maxMegabytes: MAX_FILE_MEGABYTES,
  maxRowCount: MAX_ROW_COUNT,
  maxColumnCount: MAX_COLUMN_COUNT,
}

type ImportRejectionProps = { error: Error; onPickFile: () => void }

export function ImportRejection({ error, onPickFile }: ImportRejectionProps) {
  const { t } = useTranslation()
  const importError = error instanceof ImportError ? error : null
  const code = importError?.code ?? "unreadable"
  return (
    <ScrollScreen header={<ImportHeader />}>
      <EmptyState
        icon={FileSpreadsheet}
        title={t(`importing.rejections.${code}.title`)}
        body={t(`importing.rejections.${code}.body`, {
          ...LIMITS,
          rowNumber: importError?.rowNumber,
        })}
        action={{ label: t("importing.pickAnotherFile"), onPress: onPickFile }}
      />
    </ScrollScreen>
  )
}

import { usePreventRemove } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { EmptyState } from "@/components/ui/EmptyState"
import { ProgressBar } from "@/components/ui/ProgressBar"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollScreen } from "@/components/ui/ScrollScreen"
import { showToast } from "@/components/ui/showToast"
import type { ParsedReading } from "@/lib/dataTransfer/spreadsheet/format/types"

import { ImportedCardFan } from "./ImportedCardFan"

type ImportProgressProps = { readings: ParsedReading[]; progress: number }

export function ImportProgress({ readings, progress }: ImportProgressProps) {
  const { t } = useTranslation()
  // Leaving would hide a failure, and the only offer of Undo.
  usePreventRemove(true, () => showToast(t("importing.progress.body"), "info"))

  return (
    <ScrollScreen header={<ScreenHeader title={t("importing.title")} />}>
      <EmptyState
        illustration={<ImportedCardFan readings={readings} />}
        title={t("importing.progress.title")}
        body={t("importing.progress.body")}
      >
        <ProgressBar progress={progress} label={t("importing.progress.title")} />
      </EmptyState>
    </ScrollScreen>
  )
}

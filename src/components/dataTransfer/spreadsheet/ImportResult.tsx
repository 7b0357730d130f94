import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { Notice } from "@/components/ui/Notice"
import { ScrollScreen } from "@/components/ui/ScrollScreen"
import { showToast } from "@/components/ui/showToast"
import type { ImportedVersion } from "@/lib/dataTransfer/spreadsheet/format/types"
import type { ImportPreview } from "@/lib/dataTransfer/spreadsheet/preview"
import { useUndoImport } from "@/lib/dataTransfer/spreadsheet/queries"
import { Undo2 } from "@/lib/theme/icons"

import { DormantImportNotice } from "../DormantImportNotice"
import { ImportedCardFan } from "./ImportedCardFan"
import { ImportHeader } from "./ImportHeader"

type ImportResultProps = {
  preview: ImportPreview
  versions: ImportedVersion[]
  onUndone: () => void
}

export function ImportResult({ preview, versions, onUndone }: ImportResultProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { mutate: undoImport, isPending, isError } = useUndoImport()
  const updateCount = versions.filter(version => version.previousContent).length
  const newCount = versions.length - updateCount
  const titles = [
    (newCount > 0 || updateCount === 0) && t("importing.result.title", { count: newCount }),
    updateCount > 0 && t("importing.updates.result", { count: updateCount }),
  ]

  function finishUndo() {
    showToast(t("importing.result.undone"), "success")
    onUndone()
  }

  const footer = (
    <>
      {isError && <Notice variant="danger" body={t("importing.result.undoFailure")} />}
      <Button
        label={t("importing.result.openJournal")}
        isDisabled={isPending}
        onPress={() => navigation.navigate("Tabs", { screen: "Journal" }, { pop: true })}
      />
      <Button
        label={t("importing.result.undo")}
        variant="ghost"
        icon={Undo2}
        isLoading={isPending}
        onPress={() => undoImport(versions, { onSuccess: finishUndo })}
      />
    </>
  )

  return (
    <ScrollScreen header={<ImportHeader />} footer={footer}>
      <EmptyState
        illustration={<ImportedCardFan readings={preview.readings} />}
        title={titles.filter(Boolean).join("\n")}
        body={t("importing.result.body")}
        className="py-1"
      />
      <DormantImportNotice count={preview.dormantCount} stage="result" />
    </ScrollScreen>
  )
}

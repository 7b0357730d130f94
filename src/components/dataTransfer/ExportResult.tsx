import { sumBy } from "es-toolkit/math/sumBy"
import { useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { ListRow } from "@/components/ui/ListRow"
import { ListSection } from "@/components/ui/ListSection"
import { Notice } from "@/components/ui/Notice"
import { Sheet } from "@/components/ui/Sheet"
import { useVoiceOverAnnouncement } from "@/components/ui/useVoiceOverAnnouncement"
import { useSaveFiles, useShareFile, type ExportedFile } from "@/lib/dataTransfer/exportedFile"
import { Book, FolderDown, Share } from "@/lib/theme/icons"

import { MissingPhotosNotice } from "./MissingPhotosNotice"
import { TaskLayout } from "./TaskLayout"

type ExportResultProps = {
  /** Several files are the parts of one book. */
  files: ExportedFile[]
  title: string
  body: string
  illustration: ReactNode
  onClose: () => void
}

/** The next start deletes `files`. Only a save confirms a copy: a cancelled share also succeeds. */
export function ExportResult({ files, title, onClose, ...emptyStateProps }: ExportResultProps) {
  const { t } = useTranslation()
  const saving = useSaveFiles()
  const sharing = useShareFile()
  const [isPartSheetOpen, setIsPartSheetOpen] = useState(false)
  const isSaved = saving.data === true
  const confirmation = isSaved ? t("exporting.saved") : undefined
  useVoiceOverAnnouncement(confirmation)

  function saveFiles() {
    sharing.reset()
    saving.mutate(files)
  }

  function shareFile(file: ExportedFile) {
    setIsPartSheetOpen(false)
    if (saving.isError) saving.reset()
    sharing.mutate(file)
  }

  function chooseFile() {
    const onlyFile = files.length === 1 ? files[0] : undefined
    if (onlyFile) shareFile(onlyFile)
    else setIsPartSheetOpen(true)
  }

  function renderNotice() {
    if (saving.isError) return <Notice variant="danger" body={t("exporting.saveFailure")} />
    if (sharing.isError) return <Notice variant="danger" body={t("exporting.shareFailure")} />
    return !isSaved && sharing.isSuccess && <Notice body={t("exporting.shareUnconfirmed")} />
  }

  const footer = (
    <>
      {renderNotice()}
      {isSaved ? (
        <Button label={t("common.done")} onPress={onClose} />
      ) : (
        <Button
          label={t("exporting.save")}
          icon={FolderDown}
          isLoading={saving.isPending}
          isDisabled={sharing.isPending}
          onPress={saveFiles}
        />
      )}
      <Button
        label={t("exporting.share")}
        variant="ghost"
        icon={Share}
        isLoading={sharing.isPending}
        isDisabled={saving.isPending}
        onPress={chooseFile}
      />
    </>
  )

  return (
    <TaskLayout onClose={onClose} footer={footer}>
      <EmptyState {...emptyStateProps} title={confirmation ?? title} className="py-1" />
      <MissingPhotosNotice count={sumBy(files, file => file.missingPhotoCount)} source="device" />
      <Sheet
        isOpen={isPartSheetOpen}
        title={t("exporting.share")}
        onClose={() => setIsPartSheetOpen(false)}
      >
        <ListSection>
          {files.map((file, index) => (
            <ListRow
              key={file.uri}
              icon={Book}
              label={t("exporting.part", { partNumber: index + 1 })}
              onPress={() => shareFile(file)}
            />
          ))}
        </ListSection>
      </Sheet>
    </TaskLayout>
  )
}

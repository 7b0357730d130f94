import Share from "lucide-react-native/icons/share"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { Notice } from "@/components/ui/Notice"
import { useShareFile, type ExportedFile } from "@/lib/dataTransfer/exportedFile"

import { MissingPhotosNotice } from "./MissingPhotosNotice"
import { TaskLayout } from "./TaskLayout"

type ExportResultProps = {
  file: ExportedFile
  title: string
  body: string
  illustration: ReactNode
  onClose: () => void
}

export function ExportResult({ file, onClose, ...emptyStateProps }: ExportResultProps) {
  const { t } = useTranslation()
  const { mutate: shareFile, isPending, isSuccess, isError } = useShareFile()

  const footer = (
    <>
      {isError && <Notice variant="danger" body={t("exporting.shareFailure")} />}
      <Button
        label={t("exporting.share")}
        icon={Share}
        isLoading={isPending}
        onPress={() => shareFile(file)}
      />
      {/* Until it is shared, the file is only in the cache, so nothing is done yet. */}
      {isSuccess && <Button label={t("common.done")} variant="ghost" onPress={onClose} />}
    </>
  )

  return (
    <TaskLayout onClose={onClose} footer={footer}>
      <EmptyState {...emptyStateProps} className="py-1" />
      <MissingPhotosNotice count={file.missingPhotoCount} source="device" />
    </TaskLayout>
  )
}

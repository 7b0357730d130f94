import Share from "lucide-react-native/icons/share"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { IconButton } from "@/components/ui/IconButton"
import { showToast } from "@/components/ui/showToast"
import { Spinner } from "@/components/ui/Spinner"
import { useShareFile, type ExportedFile } from "@/lib/dataTransfer/exportedFile"
import { useCreateReadingPdf } from "@/lib/dataTransfer/pdf/queries"
import type { ReadingContent } from "@/lib/records/schemas/reading"

type SharePdfButtonProps = { content: ReadingContent }

export function SharePdfButton({ content }: SharePdfButtonProps) {
  const { t } = useTranslation()
  const { mutate: createPdf, isPending: isCreating } = useCreateReadingPdf()
  const { mutate: shareFile, isPending: isSharing } = useShareFile()

  function sharePdf(file: ExportedFile) {
    const count = file.missingPhotoCount
    if (count > 0) showToast(t("exporting.missingPhotos.device", { count }), "info")
    shareFile(file, { onError: () => showToast(t("exporting.shareFailure"), "error") })
  }

  function showFailure() {
    showToast(t("exporting.pdf.failure"), "error")
  }

  if (isCreating) {
    return (
      <View className="size-11 items-center justify-center">
        <Spinner label={t("exporting.pdf.progress")} />
      </View>
    )
  }
  return (
    <IconButton
      icon={Share}
      label={t("exporting.pdf.shareReading")}
      isDisabled={isSharing}
      onPress={() => createPdf(content, { onSuccess: sharePdf, onError: showFailure })}
    />
  )
}

import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { IconButton } from "@/components/ui/IconButton"
import { showActionError, showToast } from "@/components/ui/showToast"
import { Spinner } from "@/components/ui/Spinner"
import { useShareFile, type ExportedFile } from "@/lib/dataTransfer/exportedFile"
import { useCreateReadingPdf } from "@/lib/dataTransfer/pdf/queries"
import { useShareReadingText } from "@/lib/dataTransfer/sharing/queries"
import type { ReadingContent } from "@/lib/records/schemas/reading"
import { Share } from "@/lib/theme/icons"

import { ShareReadingSheet } from "./ShareReadingSheet"

type ShareReadingButtonProps = { content: ReadingContent }

export function ShareReadingButton({ content }: ShareReadingButtonProps) {
  const { t } = useTranslation()
  const { mutate: createPdf, isPending: isCreating } = useCreateReadingPdf()
  const { mutate: shareFile, isPending: isSharing } = useShareFile()
  const { mutate: shareText } = useShareReadingText()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  function sharePdf(file: ExportedFile) {
    const count = file.missingPhotoCount
    if (count > 0) showToast(t("exporting.missingPhotos.device", { count }), "info")
    shareFile(file, { onError: () => showToast(t("exporting.shareFailure"), "error") })
  }

  function showPdfError() {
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
    <>
      <IconButton
        icon={Share}
        label={t("exporting.share")}
        isDisabled={isSharing}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ShareReadingSheet
          content={content}
          onSharePdf={sharedContent =>
            createPdf(sharedContent, { onSuccess: sharePdf, onError: showPdfError })
          }
          onShareText={sharedContent => shareText(sharedContent, { onError: showActionError })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}

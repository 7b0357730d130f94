import { useTranslation } from "react-i18next"

import { Notice } from "@/components/ui/Notice"
import type { PhotoErrorCode } from "@/lib/photos/usePhotoField"
import { useServices } from "@/lib/services"

type PhotoErrorNoticeProps = { errorCode: PhotoErrorCode }

export function PhotoErrorNotice({ errorCode }: PhotoErrorNoticeProps) {
  const { t } = useTranslation()
  const { systemSettings } = useServices()
  const body = t(`photos.errors.${errorCode}`)

  if (!errorCode.endsWith("Denied")) {
    return <Notice variant="danger" body={body} />
  }
  return (
    <Notice
      body={body}
      action={{ label: t("common.openSettings"), onPress: () => systemSettings.openAppSettings() }}
    />
  )
}

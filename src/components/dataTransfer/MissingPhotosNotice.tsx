import { useTranslation } from "react-i18next"

import { Notice } from "@/components/ui/Notice"
import { ImageOff } from "@/lib/theme/icons"

type MissingPhotosNoticeProps = { count: number; source: "device" | "backup" }

export function MissingPhotosNotice({ count, source }: MissingPhotosNoticeProps) {
  const { t } = useTranslation()
  if (count === 0) return null
  return <Notice icon={ImageOff} body={t(`exporting.missingPhotos.${source}`, { count })} />
}

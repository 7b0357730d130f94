import ImageOff from "lucide-react-native/icons/image-off"
import { useTranslation } from "react-i18next"

import { Notice } from "@/components/ui/Notice"

type MissingPhotosNoticeProps = { count: number; source: "device" | "backup" }

export function MissingPhotosNotice({ count, source }: MissingPhotosNoticeProps) {
  const { t } = useTranslation()
  if (count === 0) return null
  return <Notice icon={ImageOff} body={t(`exporting.missingPhotos.${source}`, { count })} />
}

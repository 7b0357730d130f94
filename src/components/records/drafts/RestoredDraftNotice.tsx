import { useState } from "react"
import { useTranslation } from "react-i18next"

import { Notice } from "@/components/ui/Notice"
import { NotebookPen } from "@/lib/theme/icons"

export function RestoredDraftNotice() {
  const { t } = useTranslation()
  const [isDismissed, setIsDismissed] = useState(false)

  if (isDismissed) return null

  return (
    <Notice icon={NotebookPen} body={t("drafts.restored")} onDismiss={() => setIsDismissed(true)} />
  )
}

import { useTranslation } from "react-i18next"

import { ConfirmDialog } from "@/components/ui/ConfirmDialog"
import type { DiscardGuard } from "@/lib/drafts/useDiscardGuard"

export function DiscardDialog(guard: DiscardGuard) {
  const { t } = useTranslation()

  return (
    <ConfirmDialog
      isDestructive
      title={t("editor.draft.discard.title")}
      body={t("editor.draft.discard.body")}
      confirmLabel={t("common.discard")}
      cancelLabel={t("common.keepEditing")}
      {...guard}
    />
  )
}

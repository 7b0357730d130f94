import { useTranslation } from "react-i18next"

import { ConfirmDialog } from "@/components/ui/ConfirmDialog"
import { showToast } from "@/components/ui/showToast"
import { i18n } from "@/lib/i18n/i18n"

type DiscardDialogProps = { isOpen: boolean; onConfirm: () => void; onClose: () => void }

export function DiscardDialog(props: DiscardDialogProps) {
  const { t } = useTranslation()

  return (
    <ConfirmDialog
      isDestructive
      title={t("editor.draft.discard.title")}
      body={t("editor.draft.discard.body")}
      confirmLabel={t("common.discard")}
      cancelLabel={t("common.keepEditing")}
      {...props}
    />
  )
}

export function showDiscardError(): void {
  showToast(i18n.t("editor.draft.errors.discardFailed"), "error")
}

import { useTranslation } from "react-i18next"

import { ConfirmDialog } from "@/components/ui/ConfirmDialog"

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

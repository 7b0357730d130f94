import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { ConfirmDialog } from "@/components/ui/ConfirmDialog"
import { Dialog } from "@/components/ui/Dialog"
import { showToast } from "@/components/ui/showToast"
import { i18n } from "@/lib/i18n/i18n"

type DiscardDialogProps = {
  isOpen: boolean
  onConfirm: () => void
  onClose: () => void
  /** Offers "Keep for later" as the main action. */
  onKeep?: () => void
}

export function DiscardDialog({ onKeep, onConfirm, ...dialogProps }: DiscardDialogProps) {
  const { t } = useTranslation()

  if (onKeep) {
    return (
      <Dialog title={t("drafts.close.title")} body={t("drafts.close.body")} {...dialogProps}>
        <View className="gap-2 pt-1">
          <Button label={t("drafts.close.keep")} onPress={onKeep} />
          <Button variant="danger" label={t("common.discard")} onPress={onConfirm} />
          <Button variant="ghost" label={t("common.keepEditing")} onPress={dialogProps.onClose} />
        </View>
      </Dialog>
    )
  }

  return (
    <ConfirmDialog
      isDestructive
      title={t("drafts.discard.title")}
      body={t("drafts.discard.body")}
      confirmLabel={t("common.discard")}
      cancelLabel={t("common.keepEditing")}
      onConfirm={onConfirm}
      {...dialogProps}
    />
  )
}

export function showDiscardError(): void {
  showToast(i18n.t("drafts.errors.discardFailed"), "error")
}

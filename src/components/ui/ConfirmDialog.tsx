import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "./Button"
import { Dialog, type DialogProps } from "./Dialog"

type ConfirmDialogProps = DialogProps & {
  confirmLabel: string
  /** Does not close the dialog, so that the caller can show progress or a failure in it. */
  onConfirm: () => void
  cancelLabel?: string
  isDestructive?: boolean
  /** Also keeps the dialog open, because closing it would not cancel the action. */
  isLoading?: boolean
  isConfirmDisabled?: boolean
}

export function ConfirmDialog({
  confirmLabel,
  onConfirm,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  isConfirmDisabled = false,
  children,
  ...dialogProps
}: ConfirmDialogProps) {
  const { t } = useTranslation()

  return (
    <Dialog {...dialogProps} onClose={isLoading ? () => {} : dialogProps.onClose}>
      {children}
      <View className="gap-2 pt-1">
        <Button
          label={confirmLabel}
          variant={isDestructive ? "danger" : "primary"}
          isLoading={isLoading}
          isDisabled={isConfirmDisabled}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel ?? t("common.cancel")}
          variant="secondary"
          isDisabled={isLoading}
          onPress={dialogProps.onClose}
        />
      </View>
    </Dialog>
  )
}

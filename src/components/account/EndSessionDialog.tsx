import { useState } from "react"
import { useTranslation } from "react-i18next"

import { CheckboxRow } from "@/components/ui/CheckboxRow"
import { ConfirmDialog } from "@/components/ui/ConfirmDialog"
import { FieldMessage } from "@/components/ui/FieldMessage"
import { showToast } from "@/components/ui/showToast"
import { useEndSession, type SessionEndAction } from "@/lib/account/queries"
import type { Session } from "@/lib/account/schema"
import { hasErrorCode, isConnectionError } from "@/lib/api/ApiError"

import { RemovalNotice } from "./RemovalNotice"

type EndSessionDialogProps = {
  action: SessionEndAction
  session: Session
  onClose: () => void
}

export function EndSessionDialog({ action, session, onClose }: EndSessionDialogProps) {
  const { t } = useTranslation()
  const [shouldRemoveJournal, setShouldRemoveJournal] = useState(false)
  const { mutateAsync: endSession, isPending, error } = useEndSession(action, session)

  function confirmAction(): void {
    endSession({ shouldRemoveJournal }).catch(cause => {
      // An expired session unmounts this dialog, so that it cannot show `error`.
      if (hasErrorCode(cause, "session_ended"))
        showToast(t("account.deleteAccount.expired"), "error")
    })
  }

  return (
    <ConfirmDialog
      isOpen
      title={t(`account.${action}.title`)}
      // With both the body and an error, the buttons would not fit on a small screen.
      body={error ? undefined : t(`account.${action}.body`)}
      confirmLabel={t(`account.${action}.confirm`)}
      isDestructive={action === "deleteAccount" || shouldRemoveJournal}
      isLoading={isPending}
      onConfirm={confirmAction}
      onClose={onClose}
    >
      <CheckboxRow
        label={t("account.removal.label")}
        isChecked={shouldRemoveJournal}
        onChange={setShouldRemoveJournal}
      />
      <RemovalNotice
        action={action}
        isExpired={session.status === "expired"}
        shouldRemoveJournal={shouldRemoveJournal}
      />
      {error && (
        <FieldMessage
          error={t(
            isConnectionError(error)
              ? "account.deleteAccount.unconfirmed"
              : "account.errors.unknown",
          )}
        />
      )}
    </ConfirmDialog>
  )
}

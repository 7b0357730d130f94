import { useState } from "react"
import { useTranslation } from "react-i18next"

import { CheckboxRow } from "@/components/ui/CheckboxRow"
import { ConfirmDialog } from "@/components/ui/ConfirmDialog"
import { FieldMessage } from "@/components/ui/FieldMessage"
import { useEndSession, type SessionEndAction } from "@/lib/auth/queries"
import type { Session } from "@/lib/auth/schema"

import { describeAccountError } from "./describeAccountError"
import { RemovalNotice } from "./RemovalNotice"

type EndSessionDialogProps = {
  action: SessionEndAction
  session: Session
  onClose: () => void
}

export function EndSessionDialog({ action, session, onClose }: EndSessionDialogProps) {
  const { t } = useTranslation()
  const [shouldRemoveJournal, setShouldRemoveJournal] = useState(false)
  const { mutate: endSession, isPending, error } = useEndSession(action, session)

  return (
    <ConfirmDialog
      isOpen
      title={t(`account.${action}.title`)}
      body={t(`account.${action}.body`)}
      confirmLabel={t(`account.${action}.confirm`)}
      isDestructive={action === "deleteAccount" || shouldRemoveJournal}
      isLoading={isPending}
      onConfirm={() => endSession({ shouldRemoveJournal })}
      onClose={onClose}
    >
      <CheckboxRow
        label={t("account.removal.label")}
        isChecked={shouldRemoveJournal}
        onChange={setShouldRemoveJournal}
      />
      <RemovalNotice action={action} shouldRemoveJournal={shouldRemoveJournal} />
      {error && <FieldMessage error={describeAccountError(error, t)} />}
    </ConfirmDialog>
  )
}

import { useState } from "react"
import { useTranslation } from "react-i18next"

import { CheckboxRow } from "@/components/ui/CheckboxRow"
import { ConfirmDialog } from "@/components/ui/ConfirmDialog"
import { FieldMessage } from "@/components/ui/FieldMessage"
import { Notice } from "@/components/ui/Notice"
import { useEndSession, type SessionEndAction } from "@/lib/auth/queries"
import type { Session } from "@/lib/auth/schema"

import { describeAccountError } from "./describeAccountError"
import { UnsyncedDataNotice } from "./UnsyncedDataNotice"

type EndSessionDialogProps = {
  action: SessionEndAction
  session: Session
  onClose: () => void
}

export function EndSessionDialog({ action, session, onClose }: EndSessionDialogProps) {
  const { t } = useTranslation()
  const [shouldRemoveJournal, setShouldRemoveJournal] = useState(false)
  const { mutate: endSession, isPending, error } = useEndSession(action, session)
  const isDeletion = action === "deleteAccount"

  return (
    <ConfirmDialog
      isOpen
      title={t(`account.${action}.title`)}
      body={t(`account.${action}.body`)}
      confirmLabel={t(`account.${action}.confirm`)}
      isDestructive={isDeletion || shouldRemoveJournal}
      isLoading={isPending}
      onConfirm={() => endSession({ shouldRemoveJournal })}
      onClose={onClose}
    >
      <CheckboxRow
        label={t("account.removal.label")}
        isChecked={shouldRemoveJournal}
        onChange={setShouldRemoveJournal}
      />
      <UnsyncedDataNotice willBeRemoved={shouldRemoveJournal} />
      {isDeletion && shouldRemoveJournal && (
        <Notice variant="danger" body={t("account.removal.losesEverything")} />
      )}
      {error && <FieldMessage error={describeAccountError(error, t)} />}
    </ConfirmDialog>
  )
}

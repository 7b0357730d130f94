import { useState } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { ConfirmDialog } from "@/components/ui/ConfirmDialog"
import { EmptyState } from "@/components/ui/EmptyState"
import { showSaveError } from "@/components/ui/showToast"
import { useAcknowledgeDeletion } from "@/lib/account/queries"
import type { Session } from "@/lib/account/schema"
import { UserRoundX } from "@/lib/theme/icons"

type DeletedAccountStateProps = { session: Session }

/**
 * Asks what to do with the journal after sync has found the account deleted. A choice made with an
 * unconfirmed request is not applied, because the user may have written more since.
 */
export function DeletedAccountState({ session }: DeletedAccountStateProps) {
  const { t } = useTranslation()
  const [isConfirming, setIsConfirming] = useState(false)
  const acknowledgement = useAcknowledgeDeletion(session)

  function acknowledgeDeletion(shouldRemoveJournal: boolean): void {
    acknowledgement.mutate({ shouldRemoveJournal }, { onError: showSaveError })
  }

  return (
    <EmptyState
      icon={UserRoundX}
      title={t("account.ended.accountDeleted.title")}
      body={t("account.remainingJournal.body")}
      action={{
        label: t("account.remainingJournal.keep"),
        onPress: () => acknowledgeDeletion(false),
      }}
    >
      <Button
        variant="danger"
        label={t("account.remainingJournal.remove")}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t("account.remainingJournal.confirmTitle")}
        body={t("account.deleteAccount.removal")}
        confirmLabel={t("account.remainingJournal.confirm")}
        isDestructive
        isLoading={acknowledgement.isPending}
        onConfirm={() => acknowledgeDeletion(true)}
        onClose={() => setIsConfirming(false)}
      />
    </EmptyState>
  )
}

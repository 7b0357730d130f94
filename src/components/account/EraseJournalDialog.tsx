import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { ConfirmDialog } from "@/components/ui/ConfirmDialog"
import { Notice } from "@/components/ui/Notice"
import { showToast } from "@/components/ui/showToast"
import { useEraseJournal } from "@/lib/account/queries"
import { useJournal } from "@/lib/records/context"
import { Download } from "@/lib/theme/icons"

type EraseJournalDialogProps = { onClose: () => void }

export function EraseJournalDialog({ onClose }: EraseJournalDialogProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isAccountJournal = useJournal().userId !== null
  const { mutate: eraseJournal, isPending, isError } = useEraseJournal()

  function closeWithConfirmation() {
    onClose()
    showToast(t("settings.erase.done"))
  }

  function openExport() {
    onClose()
    navigation.navigate("DataTransfer")
  }

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={t("settings.erase.title")}
      body={t("settings.erase.body")}
      confirmLabel={t("settings.erase.confirm")}
      isLoading={isPending}
      onConfirm={() => eraseJournal(undefined, { onSuccess: closeWithConfirmation })}
      onClose={onClose}
    >
      {isAccountJournal && <Notice body={t("account.removal.unverified")} />}
      {isError && <Notice variant="danger" body={t("settings.erase.failed")} />}
      <Button
        variant="ghost"
        size="compact"
        icon={Download}
        label={t("settings.erase.exportFirst")}
        onPress={openExport}
        className="-my-2 -ml-2 self-start"
      />
    </ConfirmDialog>
  )
}

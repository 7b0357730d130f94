import { useTranslation } from "react-i18next"

import { ConfirmDialog } from "@/components/ui/ConfirmDialog"
import { Notice } from "@/components/ui/Notice"
import { showToast } from "@/components/ui/showToast"
import { useEraseRecords } from "@/lib/journal/recentlyDeleted/queries"
import { useJournal } from "@/lib/records/context"

type EraseRecordsDialogProps = { recordIds: string[]; onClose: () => void }

/** Mount it only while it is open. */
export function EraseRecordsDialog({ recordIds, onClose }: EraseRecordsDialogProps) {
  const { t } = useTranslation()
  const { userId } = useJournal()
  const { mutate: eraseRecords, isPending, isError } = useEraseRecords()

  function handleSuccess() {
    showToast(t("deletion.erasure.success"))
    onClose()
  }

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={t("deletion.erasure.title")}
      body={t(userId === null ? "deletion.erasure.body" : "deletion.erasure.accountBody")}
      confirmLabel={t("deletion.erasure.confirm")}
      isLoading={isPending}
      onConfirm={() => eraseRecords(recordIds, { onSuccess: handleSuccess })}
      onClose={onClose}
    >
      {isError && <Notice variant="danger" body={t("common.actionFailed")} />}
    </ConfirmDialog>
  )
}

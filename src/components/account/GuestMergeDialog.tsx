import { useTranslation } from "react-i18next"

import { ConfirmDialog } from "@/components/ui/ConfirmDialog"
import type { RecordCounts } from "@/lib/account/recordCounts"

import { describeCounts } from "./describeCounts"

type GuestMergeDialogProps = {
  counts: RecordCounts
  onAnswer: (isGuestMergeConfirmed: boolean) => void
}

export function GuestMergeDialog({ counts, onAnswer }: GuestMergeDialogProps) {
  const { t } = useTranslation()

  return (
    <ConfirmDialog
      isOpen
      title={t("account.guestMerge.title", { records: describeCounts(counts, t) })}
      body={t("account.guestMerge.body")}
      confirmLabel={t("account.guestMerge.confirm")}
      cancelLabel={t("account.guestMerge.decline")}
      onConfirm={() => onAnswer(true)}
      onClose={() => onAnswer(false)}
    />
  )
}

import { useTranslation } from "react-i18next"

import { ConfirmDialog } from "@/components/ui/ConfirmDialog"
import type { RecordCounts } from "@/lib/auth/recordCounts"

import { describeCounts } from "./describeCounts"

type AdoptionDialogProps = {
  counts: RecordCounts
  onAnswer: (hasAdoptionConsent: boolean) => void
}

export function AdoptionDialog({ counts, onAnswer }: AdoptionDialogProps) {
  const { t } = useTranslation()

  return (
    <ConfirmDialog
      isOpen
      title={t("account.adoption.title", { records: describeCounts(counts, t) })}
      body={t("account.adoption.body")}
      confirmLabel={t("account.adoption.confirm")}
      cancelLabel={t("account.adoption.decline")}
      onConfirm={() => onAnswer(true)}
      onClose={() => onAnswer(false)}
    />
  )
}

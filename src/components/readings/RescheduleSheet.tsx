import { useTranslation } from "react-i18next"

import { showToast } from "@/components/ui/showToast"
import { useUpdateFollowUpDate } from "@/lib/readings/followUp/queries"
import { getPendingFollowUpDate } from "@/lib/records/outcomeNotes"
import type { Reading } from "@/lib/records/types"

import { FollowUpSheet } from "./FollowUpSheet"

type RescheduleSheetProps = { reading: Reading; isOpen: boolean; onClose: () => void }

/** Stores the selected date at once. It stays mounted while closed, to report a failed write. */
export function RescheduleSheet({ reading, isOpen, onClose }: RescheduleSheetProps) {
  const { t } = useTranslation()
  const { mutate } = useUpdateFollowUpDate()

  function storeDate(followUpDate: string | null) {
    mutate(
      { readingId: reading.id, followUpDate },
      { onError: () => showToast(t("common.actionFailed"), "error") },
    )
  }

  if (!isOpen) return null

  return (
    <FollowUpSheet
      occurredAt={reading.content.occurredAt}
      value={getPendingFollowUpDate(reading)}
      onChange={storeDate}
      onClose={onClose}
    />
  )
}

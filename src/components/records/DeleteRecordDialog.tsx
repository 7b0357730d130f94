import { useState } from "react"
import { useTranslation } from "react-i18next"

import { ConfirmDialog } from "@/components/ui/ConfirmDialog"
import { Notice } from "@/components/ui/Notice"
import { showToast } from "@/components/ui/showToast"
import { useDeleteDeck } from "@/lib/decks/queries"
import { useDeleteReading } from "@/lib/readings/queries"
import type { Deck, Reading } from "@/lib/records/types"

const KEY_PREFIXES = { reading: "reading.deletion", deck: "decks.deletion" } as const

type DeleteRecordDialogProps = {
  record: Reading | Deck
  onClose: () => void
  onDeleted: () => void
}

/** Mount it only while it is open. */
export function DeleteRecordDialog({ record, onClose, onDeleted }: DeleteRecordDialogProps) {
  const { t } = useTranslation()
  // A pull may replace `record` while the dialog is open. Basing the deletion on the version that
  // the user saw lets the server keep the other device's edit.
  const [baseRecord] = useState(record)
  const readingDeletion = useDeleteReading()
  const deckDeletion = useDeleteDeck()
  const { isPending, isError } = baseRecord.recordType === "deck" ? deckDeletion : readingDeletion
  const keyPrefix = KEY_PREFIXES[baseRecord.recordType]

  function handleSuccess() {
    showToast(t(`${keyPrefix}.success`))
    onClose()
    onDeleted()
  }

  function deleteBaseRecord() {
    if (baseRecord.recordType === "deck")
      deckDeletion.mutate(baseRecord, { onSuccess: handleSuccess })
    else readingDeletion.mutate(baseRecord, { onSuccess: handleSuccess })
  }

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={t(`${keyPrefix}.title`)}
      body={t(`${keyPrefix}.body`)}
      confirmLabel={t(`${keyPrefix}.confirm`)}
      isLoading={isPending}
      onConfirm={deleteBaseRecord}
      onClose={onClose}
    >
      {isError && <Notice variant="danger" body={t("common.actionFailed")} />}
    </ConfirmDialog>
  )
}

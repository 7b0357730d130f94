import { useTranslation } from "react-i18next"

import { RejectionNotice } from "@/components/records/RecordSyncNotices"
import { Notice } from "@/components/ui/Notice"
import { showActionError } from "@/components/ui/showToast"
import { useKeepConflictCopy } from "@/lib/records/conflicts/queries"
import type { DeckCard } from "@/lib/records/types"
import { isConflictCopy } from "@/lib/records/version"
import { Copy } from "@/lib/theme/icons"

type CardSyncNoticesProps = { entries: DeckCard[] }

/** A card shows all of its entries as one, so a conflict needs no choice between versions. */
export function CardSyncNotices({ entries }: CardSyncNoticesProps) {
  const { t } = useTranslation()
  const { mutateAsync: keepConflictCopy } = useKeepConflictCopy()
  const copies = entries.filter(isConflictCopy)

  function keepCopies(): void {
    Promise.all(copies.map(copy => keepConflictCopy(copy))).catch(showActionError)
  }

  return (
    <>
      <RejectionNotice records={entries} />
      {copies.length > 0 && (
        <Notice
          icon={Copy}
          title={t("conflicts.card.title")}
          body={t("conflicts.card.body")}
          onDismiss={keepCopies}
        />
      )}
    </>
  )
}

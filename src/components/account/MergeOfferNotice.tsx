import { useState } from "react"
import { useTranslation } from "react-i18next"

import { Notice } from "@/components/ui/Notice"
import { showSaveError, showToast } from "@/components/ui/showToast"
import type { MergeSource } from "@/lib/account/guestMerge"
import { useMergeOfferedRows, useMergeOffers } from "@/lib/account/queries"
import { CloudUpload } from "@/lib/theme/icons"

import { describeCounts } from "./describeCounts"
import { MergeDialog } from "./MergeDialog"

/** Offers again what the user left out at sign-in. */
export function MergeOfferNotice() {
  const { t } = useTranslation()
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  const { data: offers = [] } = useMergeOffers()
  const { mutate: mergeRows, isPending } = useMergeOfferedRows()
  if (offers.length === 0) return null

  function handleAnswer(sources: MergeSource[]): void {
    if (sources.length === 0) return setIsDialogOpen(false)
    mergeRows(sources, {
      onSuccess: () => showToast(t("account.merge.done")),
      onError: showSaveError,
      onSettled: () => setIsDialogOpen(false),
    })
  }

  const lines = offers.map(({ source, counts }) =>
    t(`account.merge.sources.${source}`, { records: describeCounts(counts, t) }),
  )

  return (
    <>
      <Notice
        icon={CloudUpload}
        title={t("account.merge.noticeTitle")}
        body={lines.join("\n")}
        action={{ label: t("account.merge.open"), onPress: () => setIsDialogOpen(true) }}
      />
      {isDialogOpen && (
        <MergeDialog offers={offers} isLoading={isPending} onAnswer={handleAnswer} />
      )}
    </>
  )
}

import { useState } from "react"
import { useTranslation } from "react-i18next"

import { DecorativeCardFan } from "@/components/cards/CardFan"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { ErrorState } from "@/components/ui/ErrorState"
import type { BookPeriod } from "@/lib/dataTransfer/pdf/parts"
import { useBookPeriods } from "@/lib/dataTransfer/pdf/queries"
import { BookOpen } from "@/lib/theme/icons"

import { BookPeriodSheet } from "./BookPeriodSheet"
import { CoverPreview } from "./CoverPreview"

type PdfOfferProps = { onSelect: (period: BookPeriod) => void }

export function PdfOffer({ onSelect }: PdfOfferProps) {
  const { t } = useTranslation()
  const { data: periods, isError, refetch } = useBookPeriods()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  function choosePeriod() {
    const onlyPeriod = periods?.length === 1 ? periods[0] : undefined
    if (onlyPeriod) onSelect(onlyPeriod)
    else setIsSheetOpen(true)
  }

  if (isError) return <ErrorState onRetry={refetch} />
  if (periods?.length === 0) {
    return (
      <EmptyState
        illustration={<DecorativeCardFan cardWidth={58} />}
        title={t("exporting.emptyJournal.title")}
        body={t("exporting.emptyJournal.body")}
        className="grow-0 gap-3.5 py-1"
      />
    )
  }

  return (
    <EmptyState
      illustration={<CoverPreview size="small" />}
      title={t("exporting.pdf.title")}
      body={t("exporting.pdf.body")}
      className="grow-0 gap-3.5 py-1"
    >
      <Button label={t("exporting.pdf.create")} icon={BookOpen} onPress={choosePeriod} />
      {isSheetOpen && periods && (
        <BookPeriodSheet
          periods={periods}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </EmptyState>
  )
}

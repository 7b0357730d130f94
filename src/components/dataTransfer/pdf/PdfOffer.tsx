import BookOpen from "lucide-react-native/icons/book-open"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { DecorativeCardFan } from "@/components/cards/DecorativeCardFan"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { ErrorState } from "@/components/ui/ErrorState"
import { usePdfParts } from "@/lib/dataTransfer/pdf/queries"
import type { PdfPart } from "@/lib/dataTransfer/pdf/templates/types"

import { CoverPreview } from "./CoverPreview"
import { PdfPartSheet } from "./PdfPartSheet"

type PdfOfferProps = { onSelect: (part: PdfPart) => void }

export function PdfOffer({ onSelect }: PdfOfferProps) {
  const { t } = useTranslation()
  const { data: parts, isError, refetch } = usePdfParts()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  function choosePart() {
    const onlyPart = parts?.length === 1 ? parts[0] : undefined
    if (onlyPart) onSelect(onlyPart)
    else setIsSheetOpen(true)
  }

  if (isError) return <ErrorState onRetry={refetch} />
  if (parts?.length === 0) {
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
      <Button label={t("exporting.pdf.create")} icon={BookOpen} onPress={choosePart} />
      {isSheetOpen && parts && (
        <PdfPartSheet parts={parts} onSelect={onSelect} onClose={() => setIsSheetOpen(false)} />
      )}
    </EmptyState>
  )
}

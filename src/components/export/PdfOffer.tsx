import BookOpen from "lucide-react-native/icons/book-open"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { DecorativeCardFan } from "@/components/cards/DecorativeCardFan"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { ErrorState } from "@/components/ui/ErrorState"
import { useVolumes } from "@/lib/pdf/queries"
import type { Volume } from "@/lib/pdf/schema"

import { CoverPreview } from "./CoverPreview"
import { VolumeSheet } from "./VolumeSheet"

type PdfOfferProps = { onSelect: (volume: Volume) => void }

export function PdfOffer({ onSelect }: PdfOfferProps) {
  const { t } = useTranslation()
  const { data: volumes, isError, refetch } = useVolumes()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  function chooseVolume() {
    const onlyVolume = volumes?.length === 1 ? volumes[0] : undefined
    if (onlyVolume) onSelect(onlyVolume)
    else setIsSheetOpen(true)
  }

  if (isError) return <ErrorState onRetry={refetch} />
  if (volumes?.length === 0) {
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
      <Button label={t("exporting.pdf.create")} icon={BookOpen} onPress={chooseVolume} />
      {isSheetOpen && volumes && (
        <VolumeSheet volumes={volumes} onSelect={onSelect} onClose={() => setIsSheetOpen(false)} />
      )}
    </EmptyState>
  )
}

import Book from "lucide-react-native/icons/book"
import LibraryBig from "lucide-react-native/icons/library-big"
import { useTranslation } from "react-i18next"

import { ListRow } from "@/components/ui/ListRow"
import { ListSection } from "@/components/ui/ListSection"
import { Sheet } from "@/components/ui/Sheet"
import { Text } from "@/components/ui/Text"
import { getPartLabel } from "@/lib/dataTransfer/pdf/templates/cover"
import type { PdfPart } from "@/lib/dataTransfer/pdf/templates/types"

type PdfPartSheetProps = {
  parts: PdfPart[]
  onSelect: (part: PdfPart) => void
  onClose: () => void
}

export function PdfPartSheet({ parts, onSelect, onClose }: PdfPartSheetProps) {
  const { t } = useTranslation()
  const hasJournalPart = parts.some(part => part.year === null)

  return (
    <Sheet isOpen title={t("exporting.pdf.partTitle")} onClose={onClose}>
      {!hasJournalPart && (
        <Text variant="bodySmall" tone="muted" className="pb-1">
          {t("exporting.pdf.largeJournal")}
        </Text>
      )}
      <ListSection>
        {parts.map(part => (
          <ListRow
            key={`${part.year}-${part.partNumber}`}
            icon={part.year === null ? LibraryBig : Book}
            label={getPartLabel(part, t)}
            value={t("common.counts.readingCount", { count: part.recordRowIds.length })}
            onPress={() => onSelect(part)}
          />
        ))}
      </ListSection>
    </Sheet>
  )
}

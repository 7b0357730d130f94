import Book from "lucide-react-native/icons/book"
import LibraryBig from "lucide-react-native/icons/library-big"
import { useTranslation } from "react-i18next"

import { ListRow } from "@/components/ui/ListRow"
import { ListSection } from "@/components/ui/ListSection"
import { Sheet } from "@/components/ui/Sheet"
import { Text } from "@/components/ui/Text"
import { getVolumeLabel } from "@/lib/pdf/labels"
import type { Volume } from "@/lib/pdf/schema"

type VolumeSheetProps = {
  volumes: Volume[]
  onSelect: (volume: Volume) => void
  onClose: () => void
}

export function VolumeSheet({ volumes, onSelect, onClose }: VolumeSheetProps) {
  const { t } = useTranslation()
  const hasJournalVolume = volumes.some(volume => volume.year === null)

  return (
    <Sheet isOpen title={t("exporting.pdf.volumeTitle")} onClose={onClose}>
      {!hasJournalVolume && (
        <Text variant="bodySmall" tone="muted" className="pb-1">
          {t("exporting.pdf.largeJournal")}
        </Text>
      )}
      <ListSection>
        {volumes.map(volume => (
          <ListRow
            key={`${volume.year}-${volume.partNumber}`}
            icon={volume.year === null ? LibraryBig : Book}
            label={getVolumeLabel(volume, t)}
            value={t("common.counts.readingCount", { count: volume.recordRowIds.length })}
            onPress={() => onSelect(volume)}
          />
        ))}
      </ListSection>
    </Sheet>
  )
}

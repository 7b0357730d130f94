import { useTranslation } from "react-i18next"

import { ListRow } from "@/components/ui/ListRow"
import { ListSection } from "@/components/ui/ListSection"
import { Sheet } from "@/components/ui/Sheet"
import type { BookPeriod } from "@/lib/dataTransfer/pdf/parts"
import { Book, LibraryBig } from "@/lib/theme/icons"

type BookPeriodSheetProps = {
  periods: BookPeriod[]
  onSelect: (period: BookPeriod) => void
  onClose: () => void
}

export function BookPeriodSheet({ periods, onSelect, onClose }: BookPeriodSheetProps) {
  const { t } = useTranslation()

  return (
    <Sheet isOpen title={t("exporting.pdf.periodTitle")} onClose={onClose}>
      <ListSection>
        {periods.map(period => (
          <ListRow
            key={String(period.year)}
            icon={period.year === null ? LibraryBig : Book}
            label={period.year ?? t("exporting.pdf.wholeJournal")}
            value={t("common.counts.readingCount", { count: period.readingCount })}
            onPress={() => onSelect(period)}
          />
        ))}
      </ListSection>
    </Sheet>
  )
}

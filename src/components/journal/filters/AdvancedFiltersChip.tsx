import { useNavigation } from "@react-navigation/native"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { Chip } from "@/components/ui/Chip"
import { countActiveFilters } from "@/lib/journal/filters"
import { Lock, SlidersHorizontal } from "@/lib/theme/icons"
import { joinLabels } from "@/lib/utils/text"

import { FiltersSheet, type FiltersSheetProps } from "./FiltersSheet"

type AdvancedFiltersChipProps = Omit<FiltersSheetProps, "onClose"> & { isLocked: boolean }

export function AdvancedFiltersChip({ isLocked, ...sheetProps }: AdvancedFiltersChipProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const filterCount = countActiveFilters(sheetProps.value)

  if (isLocked) {
    return (
      <Chip
        icon={Lock}
        label={t("journal.filters.shortType")}
        aria-label={t("journal.filters.locked")}
        onPress={() => navigation.navigate("Paywall")}
      />
    )
  }

  return (
    <>
      <Chip
        icon={SlidersHorizontal}
        label={joinLabels([t("journal.filters.title"), filterCount > 0 && String(filterCount)])}
        isSelected={filterCount > 0}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <FiltersSheet {...sheetProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  )
}

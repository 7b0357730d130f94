import Layers from "lucide-react-native/icons/layers"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { Chip } from "@/components/ui/Chip"
import { OptionSheet } from "@/components/ui/OptionSheet"
import type { DeckFilter } from "@/lib/journal/filters"
import { useDeckFilters } from "@/lib/journal/queries"

type DeckFilterChipProps = {
  value: DeckFilter | null
  onChange: (value: DeckFilter | null) => void
}

export function DeckFilterChip({ value, onChange }: DeckFilterChipProps) {
  const { t } = useTranslation()
  const { data: filters = [] } = useDeckFilters()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const selectedKey = value && getFilterKey(value)
  const options = filters.map(filter => ({
    value: getFilterKey(filter),
    label: filter.name,
    description: filter.deckId ? undefined : t("journal.deckFilter.notInCollection"),
  }))

  function findFilter(key: string | null): DeckFilter | null {
    return filters.find(filter => getFilterKey(filter) === key) ?? null
  }

  // The selected deck may have been renamed or deleted since it was chosen.
  const selectedFilter = findFilter(selectedKey) ?? value

  return (
    <>
      <Chip
        icon={Layers}
        label={selectedFilter?.name ?? t("journal.deckFilter.all")}
        isSelected={value !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t("journal.deckFilter.title")}
        options={[{ value: null, label: t("journal.deckFilter.all") }, ...options]}
        value={selectedKey}
        onChange={key => onChange(findFilter(key))}
      />
    </>
  )
}

function getFilterKey({ deckId, name }: DeckFilter): string {
  return deckId ?? `name:${name}`
}

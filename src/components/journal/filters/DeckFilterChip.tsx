import Layers from "lucide-react-native/icons/layers"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { Chip } from "@/components/ui/Chip"
import { OptionSheet } from "@/components/ui/OptionSheet"
import { useDeckFilters } from "@/lib/journal/queries"
import type { ResolvedDeck, DeckReference } from "@/lib/records/deckIdentity"

type DeckFilterChipProps = {
  value: ResolvedDeck | null
  onChange: (value: DeckReference | null) => void
}

export function DeckFilterChip({ value, onChange }: DeckFilterChipProps) {
  const { t } = useTranslation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { data: filters = [], isPending } = useDeckFilters({ enabled: isSheetOpen })
  const selectedKey = value?.deckKey ?? null
  const options = filters.map(filter => ({
    value: filter.deckKey,
    label: filter.deckNameText ?? "",
    description: filter.isInCollection ? undefined : t("journal.deckFilter.notInCollection"),
  }))

  function findFilter(key: string | null): DeckReference | null {
    return filters.find(filter => filter.deckKey === key) ?? null
  }

  return (
    <>
      <Chip
        icon={Layers}
        label={value?.deckNameText ?? t("journal.deckFilter.all")}
        isSelected={value !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen && !isPending}
        onClose={() => setIsSheetOpen(false)}
        title={t("journal.deckFilter.title")}
        options={[{ value: null, label: t("journal.deckFilter.all") }, ...options]}
        value={selectedKey}
        onChange={key => onChange(findFilter(key))}
      />
    </>
  )
}

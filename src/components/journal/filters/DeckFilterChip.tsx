import { useState } from "react"
import { useTranslation } from "react-i18next"

import { Chip } from "@/components/ui/Chip"
import { OptionSheet } from "@/components/ui/OptionSheet"
import { useDeckFilters } from "@/lib/journal/queries"
import type { ResolvedDeck, DeckReference } from "@/lib/records/deckIdentity"
import { Layers } from "@/lib/theme/icons"

type DeckFilterChipProps = {
  value: ResolvedDeck | null
  onChange: (value: DeckReference | null) => void
}

export function DeckFilterChip({ value, onChange }: DeckFilterChipProps) {
  const { t } = useTranslation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  return (
    <>
      <Chip
        icon={Layers}
        label={value?.deckNameText ?? t("journal.deckFilter.all")}
        isSelected={value !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DeckFilterSheet value={value} onChange={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  )
}

type DeckFilterSheetProps = DeckFilterChipProps & { onClose: () => void }

function DeckFilterSheet({ value, onChange, onClose }: DeckFilterSheetProps) {
  const { t } = useTranslation()
  const { data: filters = [], isPending } = useDeckFilters()

  const options = filters.map(filter => ({
    value: filter.deckKey,
    label: filter.deckNameText ?? "",
    description: filter.isInCollection ? undefined : t("journal.deckFilter.notInCollection"),
  }))

  return (
    <OptionSheet
      isOpen={!isPending}
      onClose={onClose}
      title={t("journal.deckFilter.title")}
      options={[{ value: null, label: t("journal.deckFilter.all") }, ...options]}
      value={value?.deckKey ?? null}
      onChange={key => onChange(filters.find(filter => filter.deckKey === key) ?? null)}
    />
  )
}

import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Chip } from "@/components/ui/Chip"
import { ChipRow } from "@/components/ui/ChipRow"
import { OptionSheet } from "@/components/ui/OptionSheet"
import { SearchField } from "@/components/ui/SearchField"
import { DECK_SORT_ORDERS, listThemes, type DeckFilters } from "@/lib/decks/deckList"
import type { DeckStatus } from "@/lib/records/schemas/deck"
import type { Deck } from "@/lib/records/types"
import { ArrowDownUp, Tag } from "@/lib/theme/icons"

const STATUS_SORT_ORDERS = { owned: DECK_SORT_ORDERS, wished: ["recentlyAdded", "name"] } as const

type DeckFilterBarProps = {
  decks: Deck[]
  status: DeckStatus
  filters: DeckFilters
  onChange: (filters: DeckFilters) => void
}

export function DeckFilterBar({ decks, status, filters, onChange }: DeckFilterBarProps) {
  const { t } = useTranslation()
  const [openSheet, setOpenSheet] = useState<"sortOrder" | "theme" | null>(null)
  const themes = listThemes(decks)
  const sortLabel = t(`decks.list.sortOrders.${filters.sortOrder}`)
  const themeName = themes.find(theme => theme.key === filters.themeKey)?.name ?? filters.themeKey

  return (
    <View className="gap-1 pb-0.5">
      <SearchField
        label={t("decks.list.search")}
        value={filters.searchText}
        onChangeText={searchText => onChange({ ...filters, searchText })}
      />
      <ChipRow>
        <Chip
          icon={ArrowDownUp}
          label={sortLabel}
          aria-label={`${t("decks.list.sort")}, ${sortLabel}`}
          onPress={() => setOpenSheet("sortOrder")}
        />
        {themes.length > 0 && (
          <Chip
            icon={Tag}
            label={themeName ?? t("decks.list.allThemes")}
            isSelected={themeName !== null}
            onPress={() => setOpenSheet("theme")}
          />
        )}
      </ChipRow>
      <OptionSheet
        isOpen={openSheet === "sortOrder"}
        onClose={() => setOpenSheet(null)}
        title={t("decks.list.sort")}
        options={STATUS_SORT_ORDERS[status].map(value => ({
          value,
          label: t(`decks.list.sortOrders.${value}`),
        }))}
        value={filters.sortOrder}
        onChange={sortOrder => onChange({ ...filters, sortOrder })}
      />
      <OptionSheet
        isOpen={openSheet === "theme"}
        onClose={() => setOpenSheet(null)}
        title={t("decks.editor.themes")}
        options={[
          { value: null, label: t("decks.list.allThemes") },
          ...themes.map(({ key, name, deckCount }) => ({
            value: key,
            label: name,
            description: t("common.counts.deckCount", { count: deckCount }),
          })),
        ]}
        value={filters.themeKey}
        onChange={themeKey => onChange({ ...filters, themeKey })}
      />
    </View>
  )
}

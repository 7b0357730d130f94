import { useState } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { applyDeckFilters, DEFAULT_DECK_FILTERS } from "@/lib/decks/deckList"
import { useDeckUsages } from "@/lib/decks/queries"
import type { DeckStatus } from "@/lib/records/schemas/deck"
import type { Deck } from "@/lib/records/types"
import { SearchX } from "@/lib/theme/icons"

import { DeckFilterBar } from "./DeckFilterBar"
import { DeckGrid } from "./DeckGrid"
import { EmptyDecks } from "./EmptyDecks"

/** Fewer decks fit on about one screen, and need no search. */
const MIN_FILTERABLE_DECK_COUNT = 6

type DeckBrowserProps = {
  /** The decks of `status`, oldest first. */
  decks: Deck[]
  status: DeckStatus
  onAdd: () => void
}

export function DeckBrowser({ decks, status, onAdd }: DeckBrowserProps) {
  const { t } = useTranslation()
  const [selectedFilters, setFilters] = useState(DEFAULT_DECK_FILTERS)
  const isFilterable = decks.length >= MIN_FILTERABLE_DECK_COUNT
  const filters = isFilterable ? selectedFilters : DEFAULT_DECK_FILTERS
  const { sortOrder } = filters
  const usages = useDeckUsages(sortOrder === "recentlyUsed" || sortOrder === "mostUsed")

  const noMatches = (
    <EmptyState icon={SearchX} title={t("decks.list.noMatches")} className="grow-0">
      <Button
        variant="ghost"
        label={t("decks.list.showAll")}
        onPress={() => setFilters({ ...DEFAULT_DECK_FILTERS, sortOrder })}
      />
    </EmptyState>
  )

  return (
    <DeckGrid
      decks={applyDeckFilters(decks, filters, usages)}
      header={
        isFilterable ? (
          <DeckFilterBar decks={decks} status={status} filters={filters} onChange={setFilters} />
        ) : null
      }
      emptyState={isFilterable ? noMatches : <EmptyDecks status={status} onAdd={onAdd} />}
    />
  )
}

import { useTranslation } from "react-i18next"

import { CardFan } from "@/components/cards/CardFan"
import { EmptyState } from "@/components/ui/EmptyState"
import type { CardKey } from "@/lib/cards/catalog/cardKeys"
import type { DeckStatus } from "@/lib/records/schemas/deck"
import { Plus } from "@/lib/theme/icons"
import { useIsShortScreen } from "@/lib/theme/layout"

const ILLUSTRATION_CARD_KEYS: Record<DeckStatus, CardKey[]> = {
  owned: ["ace_of_wands", "ace_of_cups", "ace_of_pentacles"],
  wished: ["lenormand_clover", "the_star", "lenormand_heart"],
}

type EmptyDecksProps = { status: DeckStatus; onAdd: () => void }

export function EmptyDecks({ status, onAdd }: EmptyDecksProps) {
  const { t } = useTranslation()
  const isShortScreen = useIsShortScreen()
  const cards = ILLUSTRATION_CARD_KEYS[status].map(cardKey => ({ name: "", cardKey }))

  return (
    <EmptyState
      illustration={<CardFan cards={cards} cardWidth={isShortScreen ? 48 : 80} variant="wide" />}
      title={t(`decks.empty.${status}.title`)}
      body={t(`decks.empty.${status}.body`)}
      action={{ icon: Plus, label: t(`decks.empty.${status}.action`), onPress: onAdd }}
      className="gap-4 px-1.5 py-0"
    />
  )
}

import { useState } from "react"
import { useFormState } from "react-hook-form"

import { useReadingForm } from "./context"
import { findInvalidCard, type CardView } from "./schema"

/** `selectedId` is undefined only while `cards` is empty. */
type CardSelection = { selectedId: string | undefined; selectCard: (cardId: string) => void }

/** Also selects the first of any new `cards`, and a card that blocks Save. */
export function useCardSelection(cards: CardView[]): CardSelection {
  const { control, getValues } = useReadingForm()
  const { submitCount } = useFormState({ control })
  const [requestedId, selectCard] = useState<string>()
  const [previous, setPrevious] = useState({ cards, submitCount })

  if (cards !== previous.cards || submitCount !== previous.submitCount) {
    const card =
      submitCount === previous.submitCount
        ? cards.find(({ id }) => previous.cards.every(other => other.id !== id))
        : findInvalidCard(getValues())?.card
    setPrevious({ cards, submitCount })
    if (card) selectCard(card.id)
  }

  return { selectedId: (cards.find(({ id }) => id === requestedId) ?? cards[0])?.id, selectCard }
}

import { useWatch } from "react-hook-form"

import { LabelSuggestions } from "@/components/records/LabelSuggestions"
import { useDeckUsages } from "@/lib/decks/queries"
import { setCardSystem, type DeckForm } from "@/lib/decks/useDeckForm"
import { suggestLabels } from "@/lib/readings/tags"

type DeckSuggestionsProps = { form: DeckForm }

/** Offers the typed decks of earlier readings, such as those of an imported spreadsheet. */
export function DeckSuggestions({ form }: DeckSuggestionsProps) {
  const typedName = useWatch({ control: form.control, name: "name" })
  const decks = useDeckUsages(true).filter(deck => deck.deckId === null)
  const names = decks.flatMap(deck => deck.deckNameText ?? [])

  function selectDeck(name: string) {
    const cardSystem = decks.find(deck => deck.deckNameText === name)?.cardSystem
    if (cardSystem) setCardSystem(form, cardSystem)
    form.setValue("name", name, { shouldValidate: true })
  }

  return (
    <LabelSuggestions labels={suggestLabels(names, typedName, [typedName])} onSelect={selectDeck} />
  )
}

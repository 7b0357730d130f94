import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { FieldMessage } from "@/components/ui/FieldMessage"
import { SearchField } from "@/components/ui/SearchField"
import { Tag } from "@/components/ui/Tag"
import type { CardChoice } from "@/lib/cards/parseCardEntry"
import { useDecks } from "@/lib/decks/queries"
import {
  getLineSelections,
  parseCardLine,
  type EntryChoices,
} from "@/lib/editor/cardPicker/parseCardLine"
import { useDeckCards } from "@/lib/editor/cardPicker/queries"
import type { CardSelection } from "@/lib/editor/cardPicker/types"
import { createDeckReference } from "@/lib/editor/deckReference"
import type { CardAssignment } from "@/lib/editor/placement"
import type { FormCard } from "@/lib/editor/schema"
import type { DeckReference } from "@/lib/records/deckIdentity"
import { MAX_CARD_COUNT } from "@/lib/records/schemas/reading"

import { AddFreeTextRow } from "./AddFreeTextRow"
import { CardBrowser } from "./CardBrowser"
import { LinePreview } from "./LinePreview"
import { SecondDeckButton } from "./SecondDeckButton"
import { SuggestionList } from "./SuggestionList"

type CardSearchProps = {
  readingDeck: DeckReference
  cards: FormCard[]
  order: number
  /** The titles of the positions that `assignments` would fill. */
  listPositionTitles: (assignments: CardAssignment[]) => string[]
  input: string
  onInputChange: (input: string) => void
  onAdd: (assignments: CardAssignment[]) => void
  onClose: () => void
}

export function CardSearch(props: CardSearchProps) {
  const { readingDeck, cards, order, listPositionTitles, input, onInputChange, onAdd, onClose } =
    props
  const { t } = useTranslation()
  const [choices, setChoices] = useState<EntryChoices>({})
  const [deckId, setDeckId] = useState(cards.find(card => card.order === order)?.deckId ?? null)
  const otherCards = cards.filter(card => card.order !== order)
  const secondDeck = useDecks().data?.find(({ id }) => id === deckId)
  const { context, recentCards, isPending } = useDeckCards(
    secondDeck ? createDeckReference(secondDeck) : readingDeck,
  )
  const { entries, freeTextCard, errorCode } = parseCardLine(
    input,
    context,
    MAX_CARD_COUNT - otherCards.length,
  )
  const [firstEntry] = entries

  function createAssignment({ card, position }: CardSelection): CardAssignment {
    return { card: { ...card, ...createDeckReference(secondDeck), isFreeText: false }, position }
  }

  function addSelections(selections: CardSelection[]) {
    setChoices({})
    onAdd(selections.map(createAssignment))
  }

  function addCard(card: CardChoice) {
    addSelections([{ card, position: null }])
  }

  function submitLine() {
    const selections = getLineSelections(entries, choices)
    if (selections) addSelections(selections)
    else if (input.trim() === "") onClose()
  }

  const listProps = {
    context,
    placedCards: otherCards.filter(card => card.deckId === deckId),
    onSelect: addCard,
  }

  function renderResults() {
    if (errorCode) return <FieldMessage error={t(`validation.${errorCode}`)} />
    if (!firstEntry)
      return !isPending && <CardBrowser key={deckId} recentCards={recentCards} {...listProps} />

    const footer = freeTextCard && (
      <AddFreeTextRow card={freeTextCard} hasSeparator={entries.length > 1} onSelect={addCard} />
    )
    if (entries.length === 1 && firstEntry.position === null) {
      return <SuggestionList cards={firstEntry.candidates} footer={footer} {...listProps} />
    }
    return (
      <LinePreview
        entries={entries}
        slotLabels={listPositionTitles(
          entries.map(entry =>
            createAssignment({
              card: choices[entry.key] ?? entry.candidates[0] ?? entry.freeTextCard,
              position: entry.position,
            }),
          ),
        )}
        choices={choices}
        footer={footer}
        onChoicesChange={setChoices}
        onSubmit={submitLine}
      />
    )
  }

  return (
    <>
      <View className="flex-row items-center gap-2">
        <SearchField
          autoFocus
          autoCapitalize={context.cardSystem === "custom" ? "words" : "none"}
          enterKeyHint="done"
          submitBehavior="submit"
          label={t("cardPicker.search")}
          value={input}
          onChangeText={onInputChange}
          onSubmitEditing={submitLine}
          className="flex-1"
        />
        <SecondDeckButton readingDeck={readingDeck} deckId={deckId} onChange={setDeckId} />
      </View>
      {secondDeck && <Tag label={secondDeck.content.name} className="self-start" />}
      {renderResults()}
    </>
  )
}

import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { FieldMessage } from "@/components/ui/FieldMessage"
import { IconButton } from "@/components/ui/IconButton"
import { SearchField } from "@/components/ui/SearchField"
import { Tag } from "@/components/ui/Tag"
import { drawCards, listDrawableCards } from "@/lib/editor/cardPicker/categories"
import type { PickerCard } from "@/lib/editor/cardPicker/context"
import {
  getLineSelections,
  parseCardLine,
  parseCorrectedName,
  type CardSelection,
  type EntryChoices,
} from "@/lib/editor/cardPicker/parseCardLine"
import { useSuggestionContext } from "@/lib/editor/cardPicker/queries"
import type { CardPickerControls } from "@/lib/editor/cardPicker/useCardPicker"
import type { DeckReference } from "@/lib/records/deckIdentity"
import { Layers } from "@/lib/theme/icons"

import { AddFreeTextRow } from "./AddFreeTextRow"
import { CardBrowser } from "./CardBrowser"
import { LinePreview } from "./LinePreview"
import { SuggestionList } from "./SuggestionList"
import { DeckChooser } from "../deckChoice/DeckChooser"

type CardSearchProps = {
  picker: CardPickerControls
  onAdd: (selections: CardSelection[]) => void
  onClose: () => void
}

export function CardSearch({ picker, onAdd, onClose }: CardSearchProps) {
  const { t } = useTranslation()
  const { input, correctedCard, placedIdentities, maxCardCount } = picker
  const [choices, setChoices] = useState<EntryChoices>({})
  const [isChoosingDeck, setIsChoosingDeck] = useState(false)
  const { context, isPending } = useSuggestionContext(picker.deck)
  const { deckKey, deckNameText, cardSystem } = context.deck
  const { entries, freeTextCard, errorCode } = correctedCard
    ? parseCorrectedName(input, context, correctedCard.reversed)
    : parseCardLine(input, context, maxCardCount)
  const [firstEntry] = entries

  function changeDeck(deck: DeckReference) {
    setChoices({})
    picker.changeDeck(deck)
  }

  function addSelections(selections: CardSelection[]) {
    setChoices({})
    onAdd(selections)
  }

  function addCard(card: PickerCard) {
    addSelections([{ card }])
  }

  function submitLine() {
    const selections = getLineSelections(entries, choices)
    if (!picker.hasUnsavedInput) onClose()
    else if (selections) addSelections(selections)
  }

  function renderBrowser() {
    const cards = listDrawableCards(context, placedIdentities)
    const drawCount = Math.min(picker.openPositionCount, maxCardCount)
    const addDrawnCards = () => addSelections(drawCards(cards, drawCount).map(card => ({ card })))
    return (
      <CardBrowser
        key={deckKey}
        context={context}
        placedIdentities={placedIdentities}
        onSelect={addCard}
        onDraw={cards.length > 0 ? addDrawnCards : null}
      />
    )
  }

  function renderResults() {
    if (errorCode) return <FieldMessage error={t(`validation.${errorCode}`)} />
    if (!firstEntry) return !isPending && !correctedCard && renderBrowser()

    const addLabelKey = entries.length > 1 ? "addAsOneCard" : "addFreeText"
    const footer = freeTextCard && (
      <AddFreeTextRow
        card={freeTextCard}
        labelKey={correctedCard ? "changeName" : addLabelKey}
        onSelect={addCard}
      />
    )
    if (entries.length === 1 && !firstEntry.position && !firstEntry.note) {
      return (
        <SuggestionList
          cards={firstEntry.candidates}
          placedIdentities={placedIdentities}
          footer={footer}
          onSelect={addCard}
        />
      )
    }
    return (
      <LinePreview
        entries={entries}
        positionTitles={picker.listPositionTitles(
          entries.map(entry => ({ card: entry.freeTextCard, position: entry.position })),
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
          autoCapitalize={cardSystem === "custom" ? "words" : "none"}
          enterKeyHint="done"
          submitBehavior="submit"
          label={t("cardPicker.search")}
          value={input}
          onChangeText={picker.changeInput}
          onSubmitEditing={submitLine}
          className="flex-1"
        />
        <IconButton
          icon={Layers}
          variant="filled"
          label={t("cardPicker.otherDeck")}
          onPress={() => setIsChoosingDeck(true)}
        />
      </View>
      {picker.isSecondDeck && (
        <Tag icon={Layers} label={deckNameText ?? ""} className="self-start" />
      )}
      {renderResults()}
      {isChoosingDeck && (
        <DeckChooser
          title={t("cardPicker.otherDeck")}
          value={picker.deck}
          baseDeck={picker.readingDeck}
          onChange={changeDeck}
          onClose={() => setIsChoosingDeck(false)}
        />
      )}
    </>
  )
}

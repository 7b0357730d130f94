import { zip } from "es-toolkit/array/zip"
import { pick } from "es-toolkit/object/pick"
import { useState } from "react"
import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { resolveDrawnCard } from "@/lib/records/collection"
import { useCollection } from "@/lib/records/context"
import { getCardDeck, NO_DECK, resolveDeck, type DeckReference } from "@/lib/records/deckIdentity"
import { MAX_CARD_COUNT } from "@/lib/records/schemas/reading"

import { updateSpread, useReadingForm, useSpreadValues } from "../context"
import type { CardTarget } from "../pickerState"
import { listTargetOrders, placeCards, updateCard, type CardAssignment } from "../placement"
import { findCard, getPositionTitle, listEmptyOrders } from "../positions"
import type { CardView, SpreadValues } from "../schema"
import type { CardSelection } from "./parseCardLine"

export type CardPickerControls = {
  target: CardTarget
  input: string
  hasUnsavedInput: boolean
  /** The card whose name is being corrected. */
  correctedCard: CardView | undefined
  /** The deck that cards are taken from. */
  deck: DeckReference
  readingDeck: DeckReference
  isSecondDeck: boolean
  /** The identities of the reading's other cards from `deck`. */
  placedIdentities: Set<string>
  /** How many cards the reading can still take. */
  maxCardCount: number
  /** How many cards fill `target` and the empty positions that follow it. */
  openPositionCount: number
  changeInput: (text: string) => void
  changeDeck: (deck: DeckReference) => void
  /** The titles of the positions that `selections` would fill. */
  listPositionTitles: (selections: CardSelection[]) => string[]
  /** Returns the `order` of the next target, or null if the picker is finished. */
  addCards: (selections: CardSelection[]) => number | null
}

export function useCardPicker(initialTarget: CardTarget): CardPickerControls {
  const { t } = useTranslation()
  const collection = useCollection()
  const form = useReadingForm()
  const values = useSpreadValues()
  const readingDeck = useWatch({ control: form.control, name: "deck" })
  const [target, setTarget] = useState(initialTarget)
  const { order, label = null } = target
  const targetCard = findCard(values, order)
  const correctedCard = target.isCorrection ? targetCard : undefined
  const initialText = correctedCard
    ? resolveDrawnCard(collection, correctedCard, readingDeck).name
    : ""
  const [input, setInput] = useState(() => form.getValues("pickerState")?.text ?? initialText)
  const [deck, setDeck] = useState(() =>
    getCardDeck(targetCard ?? form.getValues("pickerState")?.secondDeck ?? NO_DECK, readingDeck),
  )

  const getDeckKey = (reference: DeckReference): string =>
    resolveDeck(collection, reference).deckKey
  const isSecondDeck = getDeckKey(deck) !== getDeckKey(readingDeck)
  const isEmptyPosition = order < values.layout.length && !targetCard
  const otherCards = values.cards
    .filter(card => card.order !== order)
    .map(card => resolveDrawnCard(collection, card, readingDeck))

  function isUnsaved(text: string): boolean {
    return text.trim() !== "" && text !== initialText
  }

  function writeState(text: string, secondDeck: DeckReference | undefined): void {
    const state = isUnsaved(text) ? { target, text, secondDeck } : secondDeck && { secondDeck }
    form.setValue("pickerState", state ?? null)
  }

  function changeInput(text: string): void {
    setInput(text)
    writeState(text, form.getValues("pickerState")?.secondDeck)
  }

  function changeDeck(nextDeck: DeckReference): void {
    setDeck(nextDeck)
    writeState(input, getDeckKey(nextDeck) === getDeckKey(readingDeck) ? undefined : nextDeck)
  }

  function createAssignment({ card, position }: CardSelection): CardAssignment {
    const fields = pick(card, ["name", "cardKey", "isFreeText", "reversed", "shorthand"])
    return { card: { ...fields, ...(isSecondDeck ? deck : NO_DECK) }, position: position ?? label }
  }

  function placeSelections(current: SpreadValues, selections: CardSelection[]): SpreadValues {
    const assignments = selections.map(createAssignment)
    let nextValues = placeCards(current, order, assignments, t)
    const targetOrders = listTargetOrders(current, order, assignments)
    // React Compiler skips a hook that has a nested pattern in a for-of declaration.
    for (const [cardOrder, selection] of zip(targetOrders, selections)) {
      const { note } = selection
      const notes = [findCard(nextValues, cardOrder)?.note, note].filter(Boolean)
      if (note) nextValues = updateCard(nextValues, cardOrder, { note: notes.join("\n") })
    }
    return nextValues
  }

  function listPositionTitles(selections: CardSelection[]): string[] {
    const nextValues = placeSelections(form.getValues(), selections)
    return listTargetOrders(values, order, selections.map(createAssignment)).map(cardOrder =>
      getPositionTitle(nextValues, cardOrder, t),
    )
  }

  function addCards(selections: CardSelection[]): number | null {
    const nextValues = updateSpread(form, current => placeSelections(current, selections))
    const nextOrder = findCard(nextValues, order) ? listEmptyOrders(nextValues, order)[0] : order
    changeInput("")
    if (nextOrder === undefined || !isEmptyPosition) return null
    setTarget({ order: nextOrder })
    return nextOrder
  }

  return {
    target,
    input,
    hasUnsavedInput: isUnsaved(input),
    correctedCard,
    deck,
    readingDeck,
    isSecondDeck,
    placedIdentities: new Set(
      otherCards.flatMap(card => (card.deckKey === getDeckKey(deck) ? card.identity : [])),
    ),
    maxCardCount: MAX_CARD_COUNT - otherCards.length,
    openPositionCount: isEmptyPosition ? listEmptyOrders(values).length : 1,
    changeInput,
    changeDeck,
    listPositionTitles,
    addCards,
  }
}

import { splitCardEntries } from "@/lib/cards/splitCardEntries"
import { splitCardLine, type LineCard } from "@/lib/cards/splitCardLine"
import { MAX_CARD_NAME_LENGTH, MAX_CARD_NOTE_LENGTH } from "@/lib/records/schemas/reading"
import { exceedsLength, normalizeName, removeUnstorableCharacters } from "@/lib/utils/text"

import { isValidPosition } from "../schema"
import type { PickerCard, SuggestionContext } from "./context"
import { createFreeTextCard, findSuggestions, type CardSuggestions } from "./suggestions"

export type LineEntry = LineCard &
  CardSuggestions & {
    /** Changes when the entry's text or index does, which discards a choice made for it. */
    key: string
  }

type CardLine = {
  entries: LineEntry[]
  /** The whole input as one card. Null if it is too long, an own name or a plain list of known cards. */
  freeTextCard: PickerCard | null
  /** A key under `validation`. */
  errorCode: "tooManyCards" | "cardNameTooLong" | "positionTooLong" | "tooLong" | null
}

/** The cards that the user chose for ambiguous entries, by `LineEntry.key`. */
export type EntryChoices = Record<string, PickerCard>

/** `position` and `note` were typed around the card, as in "Advice: The Star - rest". */
export type CardSelection = { card: PickerCard; position?: string | null; note?: string | null }

/** `maxCount` is the number of cards that the reading can still take. */
export function parseCardLine(
  input: string,
  context: SuggestionContext,
  maxCount: number,
): CardLine {
  const line = removeUnstorableCharacters(input).trim()
  const lineCards = joinIncompleteName(splitCardLine(line, context.parser), context)
  return lineCards.length > maxCount
    ? rejectLine("tooManyCards")
    : buildLine(line, lineCards, context)
}

/** Reads all of `input` as the corrected name of one card, which keeps its orientation. */
export function parseCorrectedName(
  input: string,
  context: SuggestionContext,
  isReversed: boolean,
): CardLine {
  const name = removeUnstorableCharacters(input).trim()
  const text = isReversed && !context.parser.parseCard(name).card.reversed ? `${name} rx` : name
  return buildLine(text, name === "" ? [] : [{ position: null, text, note: null }], context)
}

/** Null while an entry still needs a choice. */
export function getLineSelections(
  entries: LineEntry[],
  choices: EntryChoices,
): CardSelection[] | null {
  const selections = entries.flatMap(({ key, defaultCard, position, note }) => {
    const card = choices[key] ?? defaultCard
    return card ? [{ card, position, note }] : []
  })
  return selections.length > 0 && selections.length === entries.length ? selections : null
}

function buildLine(line: string, lineCards: LineCard[], context: SuggestionContext): CardLine {
  if (!lineCards.every(card => isValidPosition(card.position))) return rejectLine("positionTooLong")
  if (lineCards.some(({ note }) => exceedsLength(note, MAX_CARD_NOTE_LENGTH)))
    return rejectLine("tooLong")
  if (lineCards.some(({ text }) => isNameTooLong(context.parser.parseCard(text).card)))
    return rejectLine("cardNameTooLong")

  const entries = lineCards.map((card, index) => ({
    ...card,
    ...findSuggestions(card.text, context),
    key: `${index}:${card.text}`,
  }))
  const freeTextCard = createFreeTextCard(line, context)
  // "Sun and Moon" may be one card's name although both halves are known.
  const isPlainList =
    entries.length > 1 &&
    entries.every(entry => entry.exactCard) &&
    splitCardEntries(line).length > 1
  const isDuplicate = entries[0]?.exactCard?.identity === freeTextCard.identity
  const isOffered = !isPlainList && !isDuplicate && !isNameTooLong(freeTextCard)
  return { entries, freeTextCard: isOffered ? freeTextCard : null, errorCode: null }
}

/** Joins the last cards if they are the start of an own name: "Rest, Th" for "Rest, Then Rise". */
function joinIncompleteName(cards: LineCard[], { parser }: SuggestionContext): LineCard[] {
  const names = parser.namesWithSeparator.map(normalizeName)
  if (names.length === 0) return cards

  for (const [index, card] of cards.slice(0, -1).entries()) {
    const texts = cards.slice(index).map(({ text }) => text)
    const text = texts.join(", ")
    const prefix = normalizeName(text)
    const isComplete = texts.every(part => parser.parseCard(part).matchType)
    if (!isComplete && names.some(name => name.startsWith(prefix)))
      return [...cards.slice(0, index), { ...card, text }]
  }
  return cards
}

function isNameTooLong({ name }: { name: string }): boolean {
  return exceedsLength(name, MAX_CARD_NAME_LENGTH)
}

function rejectLine(errorCode: CardLine["errorCode"]): CardLine {
  return { entries: [], freeTextCard: null, errorCode }
}

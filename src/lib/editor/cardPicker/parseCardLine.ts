import type { CardChoice } from "@/lib/cards/parseCardEntry"
import { splitCardEntries, type CardEntry } from "@/lib/cards/splitCardEntries"
import { MAX_CARD_NAME_LENGTH } from "@/lib/records/schemas/reading"
import { countCodePoints, removeUnstorableCharacters } from "@/lib/utils/text"

import { isValidPosition } from "../schema"
import {
  createFreeTextCard,
  findLearnedCard,
  findSuggestions,
  getDefaultCard,
  type CardSuggestions,
} from "./suggestions"
import type { CardSelection, SuggestionContext } from "./types"

export type LineEntry = CardEntry &
  CardSuggestions & {
    /** Changes when the entry's text or index does, which discards a choice made for it. */
    key: string
  }

type CardLine = {
  entries: LineEntry[]
  /** The whole input as one card. Null if it is too long, a learned name or a list of known cards. */
  freeTextCard: CardChoice | null
  /** A key under `validation`. */
  errorCode: "tooManyCards" | "cardNameTooLong" | "positionTooLong" | null
}

/** The cards that the user chose for ambiguous entries, by `LineEntry.key`. */
export type EntryChoices = Record<string, CardChoice>

/** `maxCount` is the number of cards for which the reading has room. */
export function parseCardLine(
  input: string,
  context: SuggestionContext,
  maxCount: number,
): CardLine {
  const line = removeUnstorableCharacters(input).trim()
  const freeTextCard = createFreeTextCard(line)
  const learnedCard = findLearnedCard(freeTextCard.name, context)
  const cardEntries = splitLine(line, learnedCard?.name)

  if (cardEntries.length > maxCount) return rejectLine("tooManyCards")
  if (!cardEntries.every(entry => isValidPosition(entry.position)))
    return rejectLine("positionTooLong")
  if (cardEntries.some(entry => isNameTooLong(createFreeTextCard(entry.text))))
    return rejectLine("cardNameTooLong")

  const entries = cardEntries.map((entry, index) => ({
    ...entry,
    ...findSuggestions(entry.text, context),
    key: `${index}:${entry.text}`,
  }))
  // Shorthand with a remark, such as "3oC (…)", grows when it is expanded.
  if (entries.some(entry => entry.exactCard && isNameTooLong(entry.exactCard)))
    return rejectLine("cardNameTooLong")
  const isRecognized =
    entries.length === 1 ? learnedCard !== undefined : entries.every(entry => entry.exactCard)
  return {
    entries,
    freeTextCard: isRecognized || isNameTooLong(freeTextCard) ? null : freeTextCard,
    errorCode: null,
  }
}

/** Null while an entry still needs a choice. */
export function getLineSelections(
  entries: LineEntry[],
  choices: EntryChoices,
): CardSelection[] | null {
  const selections = entries.flatMap(entry => {
    const card = choices[entry.key] ?? getDefaultCard(entry)
    return card ? [{ card, position: entry.position }] : []
  })
  return selections.length > 0 && selections.length === entries.length ? selections : null
}

/** A learned name with a separator of its own, such as "Rest, Then Rise", is one card. */
function splitLine(line: string, learnedName = ""): CardEntry[] {
  const [firstEntry] = splitCardEntries(learnedName)
  const hasSeparator = firstEntry !== undefined && firstEntry.text !== learnedName
  return hasSeparator ? [{ position: null, text: line }] : splitCardEntries(line)
}

function isNameTooLong(card: CardChoice): boolean {
  return countCodePoints(card.name) > MAX_CARD_NAME_LENGTH
}

function rejectLine(errorCode: CardLine["errorCode"]): CardLine {
  return { entries: [], freeTextCard: null, errorCode }
}

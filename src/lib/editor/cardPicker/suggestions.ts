import { compact } from "es-toolkit/array/compact"
import { uniqBy } from "es-toolkit/array/uniqBy"

import { isTypoOf } from "@/lib/cards/matching/isTypoOf"
import { splitOrientation } from "@/lib/cards/orientation"
import { hasSeparator } from "@/lib/cards/splitCardEntries"
import { suggestCardKeys } from "@/lib/cards/suggestCards"
import { normalizeName } from "@/lib/utils/text"

import { createPickerCard, type PickerCard, type SuggestionContext } from "./context"

const MIN_TYPO_LENGTH = 4
/** In a shorter name, one other letter often makes another name: "Horse", "House". */
const MIN_SUBSTITUTION_LENGTH = 7

export type CardSuggestions = {
  /** The one card that the text names, as a full name or as shorthand. */
  exactCard: PickerCard | null
  /** Best first. It includes `exactCard`. */
  candidates: PickerCard[]
  freeTextCard: PickerCard
  /** The card that is added without a choice. Null if the user has to choose. */
  defaultCard: PickerCard | null
}

export function findSuggestions(text: string, context: SuggestionContext): CardSuggestions {
  const { deck, language, parser, catalogCardsByKey } = context
  const { card: parsedCard, matchType } = parser.parseCard(text)
  const freeTextCard = createFreeTextCard(text, context)
  const isExact = matchType ? matchType !== "ambiguous" : freeTextCard.isRenamed
  const isExpanded = normalizeName(parsedCard.name) !== normalizeName(freeTextCard.name)
  const shorthand = isExpanded && freeTextCard.isFreeText ? freeTextCard.name : undefined
  const exactCard = isExact ? { ...createPickerCard(parsedCard, context), shorthand } : null

  const catalogCards = compact(
    suggestCardKeys(text, deck, language).map(key => catalogCardsByKey.get(key)),
  )
  const ownCards = searchOwnCards(freeTextCard.name, context)
  const similarCards = exactCard ? [] : listSimilarCards(freeTextCard.name, context)
  // A deck of unknown system may be an oracle deck, so its own names rank first.
  const rankedCards = deck.cardSystem
    ? [...catalogCards, ...ownCards]
    : [...ownCards, ...catalogCards]
  const cards = compact([
    matchType !== "shorthand" && exactCard,
    ...similarCards,
    ...rankedCards,
    exactCard,
  ])
  const candidates = uniqBy(cards, card => card.identity).map(card =>
    card.identity === exactCard?.identity
      ? exactCard
      : { ...card, reversed: freeTextCard.reversed },
  )

  function findDefaultCard(): PickerCard | null {
    if (similarCards.length > 0 || (hasSeparator(text) && ownCards.length > 0)) return null
    const [catalogCard, otherCard] = candidates.filter(card => card.cardKey)
    if (!catalogCard) return freeTextCard
    if (otherCard || deck.cardSystem === null) return null
    return { ...catalogCard, shorthand: freeTextCard.name }
  }

  return { exactCard, candidates, freeTextCard, defaultCard: exactCard ?? findDefaultCard() }
}

/** `isFreeText` is set only if the catalog would read `text` as one of its cards. */
export function createFreeTextCard(text: string, context: SuggestionContext): PickerCard {
  const { name, isReversed: reversed } = splitOrientation(text)
  const { card, matchType } = context.parser.parseCard(text)
  if (matchType === "ownName") return createPickerCard(card, context)

  const isFreeText = matchType !== null
  return createPickerCard(
    { name: reversed ? name : text.trim(), cardKey: null, isFreeText, reversed },
    context,
  )
}

function searchOwnCards(name: string, { ownCards }: SuggestionContext): PickerCard[] {
  const queryWords = normalizeName(name).split(" ")
  return ownCards
    .filter(({ normalizedName }) =>
      queryWords.every(word => ` ${normalizedName}`.includes(` ${word}`)),
    )
    .map(({ card }) => card)
}

/** The own cards whose names differ from `name` by one letter. */
function listSimilarCards(name: string, { ownCards }: SuggestionContext): PickerCard[] {
  const input = normalizeName(name)
  // "11:11" and "11:12" are different cards.
  if (input.length < MIN_TYPO_LENGTH || /\d/.test(input)) return []
  return ownCards
    .filter(
      ({ normalizedName }) =>
        isTypoOf(input, normalizedName) || isSubstitution(input, normalizedName),
    )
    .map(({ card }) => card)
}

function isSubstitution(input: string, name: string): boolean {
  if (input.length < MIN_SUBSTITUTION_LENGTH || input.length !== name.length) return false
  return input.split("").filter((letter, index) => letter !== name[index]).length === 1
}

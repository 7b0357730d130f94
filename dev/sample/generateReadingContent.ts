import dayjs from "dayjs"

import { listCatalogCards } from "@/lib/cards/catalog/catalogCards"
import { getCardName } from "@/lib/cards/vocabulary/cardNames"
import { appendOutcomeNote } from "@/lib/records/outcomeNotes"
import type { DeckContent } from "@/lib/records/schemas/deck"
import {
  applyReadingDefaults,
  type DrawnCard,
  type ReadingContent,
  type ReadingType,
} from "@/lib/records/schemas/reading"
import type { Deck } from "@/lib/records/types"
import { createRecordedInstant, formatIsoDate } from "@/lib/time/localTime"

import { generateInterpretation, generateParagraph, generateQuestion } from "./generateText"
import { getDefaultPosition } from "./positions"
import type { SeededRandom } from "./seededRandom"
import { OBJECTS, PERSON_NAMES, TOPICS } from "./vocabulary"

type Spread = { type: ReadingType; cardCount: number; customTypeLabel?: string }
type CardIdentity = Pick<DrawnCard, "name" | "cardKey">

/** In descending order of frequency. */
const SPREADS: Spread[] = [
  { type: "three", cardCount: 3 },
  { type: "single", cardCount: 1 },
  { type: "yes_no", cardCount: 1 },
  { type: "custom", cardCount: 5, customTypeLabel: "Horseshoe" },
  { type: "celtic_cross", cardCount: 10 },
]
const TAGS = TOPICS.slice(0, 20)
const QUERENTS = PERSON_NAMES.slice(0, 5)
const ORACLE_CARD_NAMES = OBJECTS.map(word => `The ${word.charAt(0).toUpperCase()}${word.slice(1)}`)

export function generateReadingContent(
  deck: Deck,
  occurredAt: Date,
  random: SeededRandom,
): ReadingContent {
  const spread = random.pickZipf(SPREADS)
  const question = random.getBoolean(0.85) ? generateQuestion(random) : null
  return applyReadingDefaults({
    ...createRecordedInstant(occurredAt),
    question,
    tags: TAGS.filter(tag => question?.includes(tag)),
    querent: QUERENTS.find(name => question?.includes(name)) ?? null,
    isFavorite: spread.type === "celtic_cross",
    type: spread.type,
    customTypeLabel: spread.customTypeLabel ?? null,
    deckId: deck.id,
    deckNameText: deck.content.name,
    cardSystem: deck.content.cardSystem,
    interpretation: generateInterpretation(random),
    notes: random.getBoolean(0.5) ? generateParagraph(random) : null,
    ...generateFollowUp(occurredAt, random),
    cards: pickCards(deck.content, spread.cardCount, random).map((card, index) => ({
      ...card,
      id: random.createUuid(),
      order: index,
      position: getDefaultPosition(spread.type, index),
      reversed: deck.content.kind === "tarot" && random.getBoolean(0.25),
      deckId: null,
      deckNameText: null,
    })),
    photos: [],
  })
}

function generateFollowUp(
  occurredAt: Date,
  random: SeededRandom,
): Pick<ReadingContent, "followUpDate" | "outcome"> {
  if (!random.getBoolean(0.15)) return { followUpDate: null, outcome: null }
  const followUpDate = formatIsoDate(dayjs(occurredAt).add(1, "week"))
  const outcome = random.getBoolean(0.9)
    ? appendOutcomeNote("", generateParagraph(random), followUpDate)
    : null
  return { followUpDate, outcome }
}

export function pickCards(deck: DeckContent, count: number, random: SeededRandom): CardIdentity[] {
  if (deck.cardSystem === "custom") {
    const names = ORACLE_CARD_NAMES.slice(0, deck.cardCount ?? undefined)
    return random.pickDistinct(names, count).map(name => ({ name, cardKey: null }))
  }
  return random
    .pickDistinct(listCatalogCards(deck.cardSystem), count)
    .map(({ key }) => ({ name: getCardName(key, deck.cardSystem, "en"), cardKey: key }))
}

import dayjs from "dayjs"

import { getCardName } from "@/lib/cards/vocabulary/cardNames"
import {
  applyCardDefaults,
  applyReadingDefaults,
  type DrawnCard,
  type ReadingContent,
} from "@/lib/records/schemas/reading"
import { createRecordedInstant, formatIsoDate } from "@/lib/time/localTime"

import { SAMPLE_DECKS } from "./content/sampleDecks"
import type { SampleReading } from "./content/types"
import { getDefaultPosition } from "./positions"
import type { SeededRandom } from "./seededRandom"

export function buildSampleContent(
  sample: SampleReading,
  now: Date,
  random: SeededRandom,
): ReadingContent {
  const deck = SAMPLE_DECKS[sample.deck]
  const day = dayjs(now)
    .subtract(sample.yearsAgo ?? 0, "year")
    .subtract(sample.daysAgo, "day")
  const time = dayjs(`${formatIsoDate(day)}T${sample.time}`)
  return applyReadingDefaults({
    // Early in the day, sample.time of today's readings is later than now.
    ...createRecordedInstant(time.isAfter(now) ? now : time.toDate()),
    question: sample.question ?? null,
    type: sample.type,
    customTypeLabel: sample.customTypeLabel ?? null,
    deckId: deck.id,
    deckNameText: deck.content.name,
    cardSystem: deck.content.cardSystem,
    interpretation: sample.interpretation.join(""),
    notes: sample.notes ?? null,
    followUpDate: sample.followUpAfterDays
      ? formatIsoDate(day.add(sample.followUpAfterDays, "day"))
      : null,
    outcome: sample.outcome ?? null,
    tags: sample.tags ?? [],
    querent: sample.querent ?? null,
    isFavorite: sample.isFavorite ?? false,
    cards: buildCards(sample, random),
    photos: [],
  })
}

function buildCards(sample: SampleReading, random: SeededRandom): DrawnCard[] {
  return sample.cards.map((card, index) => {
    const { cardSystem } = SAMPLE_DECKS[card.deck ?? sample.deck].content
    return applyCardDefaults({
      id: random.createUuid(),
      order: index,
      name: "key" in card ? getCardName(card.key, cardSystem, "en") : card.name,
      position: card.position ?? getDefaultPosition(sample.type, index),
      reversed: card.reversed ?? false,
      cardKey: "key" in card ? card.key : null,
      deckId: card.deck ? SAMPLE_DECKS[card.deck].id : null,
      deckNameText: card.deck ? SAMPLE_DECKS[card.deck].content.name : null,
      cardSystem: card.deck ? cardSystem : null,
    })
  })
}

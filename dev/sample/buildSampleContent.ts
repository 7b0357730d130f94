import dayjs from "dayjs"

import { getCardName } from "@/lib/cards/vocabulary/cardNames"
import { i18n } from "@/lib/i18n/i18n"
import { appendOutcomeNote } from "@/lib/records/outcomeNotes"
import {
  applyCardDefaults,
  applyReadingDefaults,
  type DrawnCard,
  type LayoutPosition,
  type ReadingContent,
} from "@/lib/records/schemas/reading"
import { createPreset } from "@/lib/spreads/presets"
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
  const spread = sample.preset && createPreset(sample.preset, time, i18n.getFixedT("en"))
  const { followUpAfterDays, outcome = null } = sample
  const followUpDate = followUpAfterDays ? formatIsoDate(day.add(followUpAfterDays, "day")) : null
  return applyReadingDefaults({
    // Early in the day, sample.time of today's readings is later than now.
    ...createRecordedInstant(time.isAfter(now) ? now : time.toDate()),
    question: sample.question ?? null,
    type: sample.type,
    customTypeLabel: sample.customTypeLabel ?? null,
    ...spread,
    answer: sample.answer ?? null,
    deckId: deck.id,
    deckNameText: deck.content.name,
    cardSystem: deck.content.cardSystem,
    interpretation: sample.interpretation.join(""),
    notes: sample.notes ?? null,
    followUpDate,
    outcome: outcome && followUpDate ? appendOutcomeNote("", outcome, followUpDate) : outcome,
    tags: sample.tags ?? [],
    querent: sample.querent ?? null,
    isFavorite: sample.isFavorite ?? false,
    cards: buildCards(sample, spread?.layout ?? [], random),
    photos: [],
  })
}

function buildCards(
  sample: SampleReading,
  layout: LayoutPosition[],
  random: SeededRandom,
): DrawnCard[] {
  return sample.cards.map((card, index) => {
    const { cardSystem } = SAMPLE_DECKS[card.deck ?? sample.deck].content
    return applyCardDefaults({
      id: random.createUuid(),
      order: index,
      name: "key" in card ? getCardName(card.key, cardSystem, "en") : card.name,
      position: card.position ?? layout[index]?.label ?? getDefaultPosition(sample.type, index),
      note: card.note ?? null,
      reversed: card.reversed ?? false,
      cardKey: "key" in card ? card.key : null,
      deckId: card.deck ? SAMPLE_DECKS[card.deck].id : null,
      deckNameText: card.deck ? SAMPLE_DECKS[card.deck].content.name : null,
      cardSystem: card.deck ? cardSystem : null,
    })
  })
}

import { v4 as createUuid } from "uuid"

import { applyDeckDefaults, type DeckContent } from "@/lib/records/schemas/deck"
import { applyDeckCardDefaults, type DeckCardContent } from "@/lib/records/schemas/deckCard"
import type { Photo } from "@/lib/records/schemas/fields"
import {
  applyCardDefaults,
  buildEmptyContent,
  type DrawnCard,
  type ReadingContent,
} from "@/lib/records/schemas/reading"
import type { JournalScope } from "@/lib/records/scope"
import { DAY_MS } from "@/lib/time/durations"

export const NOW = new Date("2027-01-08T09:00:00.000Z")
export const GUEST_SCOPE: JournalScope = { userId: null, isPremium: false, now: NOW }
export const PREMIUM_SCOPE: JournalScope = { ...GUEST_SCOPE, isPremium: true }

/** The ISO 8601 instant `dayCount` times 24 hours before NOW. */
export function subtractDaysFromNow(dayCount: number): string {
  return new Date(NOW.getTime() - dayCount * DAY_MS).toISOString()
}

export function buildCard(overrides: Partial<DrawnCard> = {}): DrawnCard {
  return applyCardDefaults({
    id: createUuid(),
    order: 0,
    name: "The Star",
    position: null,
    reversed: false,
    cardKey: "the_star",
    deckId: null,
    deckNameText: null,
    ...overrides,
  })
}

export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
  return { id: createUuid(), order: 0, width: 1600, height: 1200, ...overrides }
}

export function buildReadingContent(overrides: Partial<ReadingContent> = {}): ReadingContent {
  return { ...buildEmptyContent(NOW), utcOffsetMinutes: 0, cards: [buildCard()], ...overrides }
}

export function buildDeckContent(overrides: Partial<DeckContent> = {}): DeckContent {
  return applyDeckDefaults({
    name: "Lantern Tarot",
    kind: "tarot",
    status: "owned",
    cardSystem: "rider_waite",
    cardCount: null,
    themes: [],
    notes: null,
    photos: [],
    ...overrides,
  })
}

export function buildDeckCardContent(overrides: Partial<DeckCardContent> = {}): DeckCardContent {
  return applyDeckCardDefaults({ name: "Otter", cardKey: null, deckId: null, ...overrides })
}

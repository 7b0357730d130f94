import type { TFunction } from "i18next"

import { summarizeCards } from "@/lib/readings/labels"
import { resolveDrawnCard, type Collection, type ResolvedCard } from "@/lib/records/collection"
import { type DeckReference, NO_DECK } from "@/lib/records/deckIdentity"
import type { Draft } from "@/lib/records/drafts/types"
import {
  applyCardDefaults,
  type DrawnCard,
  type ReadingContent,
} from "@/lib/records/schemas/reading"

/** The values of any editor that identify its draft. */
type IdentifyingValues = {
  name?: string
  penName?: string
  question?: string
  deck?: DeckReference
  cards?: DrawnCard[]
  /** The reading of an outcome draft. */
  baseContent?: ReadingContent
}

/** `title` is "" if nothing in the draft can name it yet. */
type DraftSummary = { title: string; cards: (DrawnCard & ResolvedCard)[] }

export function summarizeDraft(draft: Draft, collection: Collection, t: TFunction): DraftSummary {
  const values = draft.values as IdentifyingValues
  const { name, penName, question, deck, baseContent } = values
  const readingDeck = { ...NO_DECK, ...(baseContent ?? deck) }
  const cards = ((baseContent ?? values).cards ?? [])
    .map(applyCardDefaults)
    .map(card => ({ ...card, ...resolveDrawnCard(collection, card, readingDeck) }))
  const title = (name ?? penName ?? question ?? baseContent?.question)?.trim()
  return { title: title || summarizeCards(cards, t), cards }
}

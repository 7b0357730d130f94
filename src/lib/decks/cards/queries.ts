import type { UseQueryResult } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"

import { findCardMeaning } from "@/lib/cards/cardMeanings"
import { useLanguage } from "@/lib/i18n/i18n"
import type { IdentifiedCard } from "@/lib/records/cardIdentity"
import { attachPhotoId, type ResolvedCard } from "@/lib/records/collection"
import { useCollection } from "@/lib/records/context"
import { pickDeckReference, type DeckReference } from "@/lib/records/deckIdentity"
import { useJournalQuery } from "@/lib/records/queries"

import { listCardEntries } from "./entryStorage"
import { listKnownCards, type DrawStatistics } from "./knownCardStorage"
import { joinMeanings } from "./meanings"

export type KnownCard = ResolvedCard & DrawStatistics

export type KnownCardsQuery = {
  /** Empty until loaded. */
  cards: KnownCard[]
  isPending: boolean
  isError: boolean
  refetch: () => void
}

export type CardMeaning = {
  /** Translated: "My meaning", "Meaning" or "Meaning when reversed". */
  label: string
  text: string
  isOwn: boolean
  /** A catalog card's reflective question, which fits both orientations. */
  question: string | null
}

/** See `listKnownCards`. It serves a typed or deleted deck too. */
export function useKnownCards(reference: DeckReference): KnownCardsQuery {
  const collection = useCollection()
  const request = { deck: pickDeckReference(reference), language: useLanguage() }
  const { data, isPending, isError, refetch } = useJournalQuery(
    ["knownCards", request],
    (database, scope) => listKnownCards(database, request, scope),
  )
  const cards = (data ?? []).map(card => attachPhotoId(collection, card))
  return { cards, isPending, isError, refetch }
}

/** The data is "" if the user has written no meaning. */
export function useOwnMeaning(identity: string): UseQueryResult<string> {
  return useJournalQuery(["ownMeaning", identity], async (database, scope) =>
    joinMeanings(await listCardEntries(database, { identity }, scope)),
  )
}

/** The user's own meaning, or else the catalog's. Null while loading, and if there is neither. */
export function useCardMeaning(
  card: Pick<IdentifiedCard, "identity" | "cardKey"> & { reversed?: boolean },
): CardMeaning | null {
  const { t } = useTranslation()
  const language = useLanguage()
  const { identity, cardKey, reversed = false } = card
  const { data: ownText, isPending } = useOwnMeaning(identity)
  const catalogMeaning = findCardMeaning({ cardKey, reversed }, language)
  const question = catalogMeaning?.question ?? null

  if (ownText) return { label: t("decks.meaning.own"), text: ownText, isOwn: true, question }
  if (isPending || !catalogMeaning) return null

  const text = catalogMeaning.meaning
  const isUpright = text === findCardMeaning({ cardKey, reversed: false }, language)?.meaning
  const label = t(isUpright ? "decks.meaning.upright" : "decks.meaning.reversed")
  return { label, text, isOwn: false, question }
}

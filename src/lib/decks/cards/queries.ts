import {
  keepPreviousData,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query"
import { useTranslation } from "react-i18next"

import { findCardMeaning } from "@/lib/cards/cardMeanings"
import { useLanguage } from "@/lib/i18n/i18n"
import { importCardFace } from "@/lib/photos/importPhoto"
import type { CardReference, IdentifiedCard } from "@/lib/records/cardIdentity"
import { getDisplayName, resolveCard, type ResolvedCard } from "@/lib/records/collection"
import { useCollection } from "@/lib/records/context"
import { resolveDeck, type DeckReference } from "@/lib/records/deckIdentity"
import { useJournalMutation, useJournalQuery } from "@/lib/records/queries"
import type { Photo } from "@/lib/records/schemas/fields"
import type { DeckCard } from "@/lib/records/types"
import { useServices, type CropRegion } from "@/lib/services"

import { renameCard, saveCardPhoto, type CardPhotoEdit, type CardRename } from "./editStorage"
import {
  listCardEntries,
  listCardReadingPhotos,
  listRemovableEntries,
  loadOwnMeanings,
  type ReadingPhoto,
} from "./entryStorage"
import { buildKnownCards, loadStoredCards, type KnownCard } from "./knownCardStorage"
import { joinMeanings } from "./meanings"

export type { KnownCard }

type KnownCardsQuery = {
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

type CardFaceCrop = { card: CardReference; uri: string; region: CropRegion }

/** The resolved card, with its display name as `name`. */
export function useDisplayedCard(reference: CardReference): ResolvedCard {
  const collection = useCollection()
  const language = useLanguage()
  const card = resolveCard(collection, reference)
  return { ...card, name: getDisplayName(card, language) }
}

/** See `buildKnownCards`. It serves a typed or deleted deck too. */
export function useKnownCards(deck: DeckReference): KnownCardsQuery {
  const collection = useCollection()
  const language = useLanguage()
  const { deckKey } = resolveDeck(collection, deck)
  const { data, isPending, isError, refetch } = useJournalQuery(
    ["storedCards", deckKey],
    (database, scope) => loadStoredCards(database, deckKey, scope),
  )
  const cards = data ? buildKnownCards(collection, { deck, language }, data) : []
  return { cards, isPending, isError, refetch }
}

/** By identity. Empty until loaded. */
export function useOwnMeanings(identities: string[]): Record<string, string> {
  const { data } = useJournalQuery(["ownMeanings", identities], (database, scope) =>
    loadOwnMeanings(database, identities, scope),
  )
  return data ?? {}
}

/** The user's own meaning, or else the catalog's. Null while loading, and if there is neither. */
export function useCardMeaning(
  card: Pick<IdentifiedCard, "identity" | "cardKey"> & { reversed?: boolean },
): CardMeaning | null {
  const { t } = useTranslation()
  const language = useLanguage()
  const { identity, cardKey, reversed = false } = card
  const { data: entries = [], isPending } = useCardEntries(identity)
  const ownText = joinMeanings(entries)
  const catalogMeaning = findCardMeaning({ cardKey, reversed }, language)
  const question = catalogMeaning?.question ?? null

  if (ownText) return { label: t("decks.meaning.own"), text: ownText, isOwn: true, question }
  if (isPending || !catalogMeaning) return null

  const text = catalogMeaning.meaning
  const isUpright = text === findCardMeaning({ cardKey, reversed: false }, language)?.meaning
  const label = t(isUpright ? "decks.meaning.upright" : "decks.meaning.reversed")
  return { label, text, isOwn: false, question }
}

/** The card's entries in every deck. */
export function useCardEntries(
  identity: string,
  { isPreviousDataKept = false } = {},
): UseQueryResult<DeckCard[]> {
  return useJournalQuery(
    ["cardEntries", identity],
    (database, scope) => listCardEntries(database, { identity }, scope),
    { placeholderData: isPreviousDataKept ? keepPreviousData : undefined },
  )
}

export function useRemovableEntries(card: IdentifiedCard): UseQueryResult<DeckCard[]> {
  return useJournalQuery(["removableEntries", card.identity], (database, scope) =>
    listRemovableEntries(database, card, scope),
  )
}

export function useCardReadingPhotos(card: IdentifiedCard): UseQueryResult<ReadingPhoto[]> {
  return useJournalQuery(["cardReadingPhotos", card.deckKey, card.identity], (database, scope) =>
    listCardReadingPhotos(database, card, scope),
  )
}

export function useRenameCard(): UseMutationResult<void, Error, CardRename> {
  return useJournalMutation(renameCard)
}

export function useSetCardPhoto(): UseMutationResult<Photo | null, Error, CardPhotoEdit> {
  return useJournalMutation(saveCardPhoto)
}

/** If the write fails, `deleteOrphanedPhotos` later removes the new file. */
export function useSaveCardFace(): UseMutationResult<void, Error, CardFaceCrop> {
  const services = useServices()
  return useJournalMutation(async (database, { card, uri, region }, scope) => {
    const photo = await importCardFace(services, uri, region)
    await saveCardPhoto(database, { card, photo }, scope)
  })
}

import { chunk } from "es-toolkit/array/chunk"
import { difference } from "es-toolkit/array/difference"
import { partition } from "es-toolkit/array/partition"
import { sortBy } from "es-toolkit/array/sortBy"
import { uniqBy } from "es-toolkit/array/uniqBy"
import { isEqual } from "es-toolkit/predicate/isEqual"
import { v4 as createUuid } from "uuid"

import { identifyDeckCard, type IdentifiedCard } from "@/lib/records/cardIdentity"
import type { Collection } from "@/lib/records/collection"
import { isFromOtherDeck, NO_DECK, NO_DECK_KEY } from "@/lib/records/deckIdentity"
import {
  buildLocalChange,
  buildBackdatedChange,
  createRecordMetadata,
} from "@/lib/records/localWrite"
import { listFormerNames, MAX_FORMER_NAME_COUNT } from "@/lib/records/schemas/deck"
import { deckCardContentSchema, type DeckCardContent } from "@/lib/records/schemas/deckCard"
import type { Photo } from "@/lib/records/schemas/fields"
import { getOwnerId, type WriteScope } from "@/lib/records/scope"
import type { DeckCard, JournalRecord } from "@/lib/records/types"
import { isConflictCopy } from "@/lib/records/version"

import { listDistinctMeanings, packMeanings } from "./meanings"

/** An omitted field keeps what the stored entries have. */
type CardChanges = {
  /** Added to the stored former names. */
  formerNames?: string[]
  meanings?: string[]
  photo?: Photo | null
}

type CardEdit = CardChanges & {
  /** The card after the edit. */
  card: IdentifiedCard
  /** The stored entries of the card, and of a card that merges with it, in all decks, newest first. */
  entries: DeckCard[]
}

/** A card's entries in one deck. `inheritedEntries` are those for which `isFromOtherDeck` holds. */
type EntryGroup = { card: IdentifiedCard; ownEntries: DeckCard[]; inheritedEntries: DeckCard[] }

/**
 * The records that store `edit` and merge the card's entries: one entry in each deck, or several if
 * one cannot hold the meanings or the former names. A catalog card's meaning has no `deckId`.
 * The entries of a deleted deck of the same name stay separate, because it may be restored.
 */
export function buildEditRecords(
  collection: Collection,
  { card, entries, meanings, ...deckChanges }: CardEdit,
  scope: WriteScope,
): JournalRecord[] {
  const entryCards = entries.map(entry => identifyDeckCard(collection, entry.content))
  const meaningCard = card.cardKey === null ? card : { ...card, ...NO_DECK, deckKey: NO_DECK_KEY }
  const deckCards = uniqBy([card, ...entryCards, meaningCard], item => item.deckKey)
  const groups = deckCards.map(deckCard => {
    const [inheritedEntries, ownEntries] = partition(
      filterByDeck(collection, entries, deckCard.deckKey),
      entry => isFromOtherDeck(entry.content, deckCard),
    )
    return { card: deckCard, ownEntries, inheritedEntries }
  })
  const mergedEntries = difference(
    entries,
    groups.flatMap(group => group.inheritedEntries),
  )
  const mergedMeanings = meanings ?? listDistinctMeanings(mergedEntries)

  return groups.flatMap(group => {
    const changes = group.card === card ? deckChanges : {}
    const contents = buildContents(group, {
      ...changes,
      meanings: group.card.deckKey === meaningCard.deckKey ? mergedMeanings : [],
    })
    return [
      ...replaceEntries(group.ownEntries, contents, scope),
      ...clearReplacedFields(group.inheritedEntries, { ...changes, meanings }),
    ]
  })
}

/** `fields` are validated, and completed with the schema's defaults. */
export function createEntry(fields: Partial<DeckCardContent>, scope: WriteScope): DeckCard {
  return {
    ...createRecordMetadata(createUuid(), getOwnerId(scope), scope.now),
    recordType: "deckCard",
    content: deckCardContentSchema.parse(fields),
  }
}

export function filterByDeck(
  collection: Collection,
  entries: DeckCard[],
  deckKey: string,
): DeckCard[] {
  return entries.filter(entry => identifyDeckCard(collection, entry.content).deckKey === deckKey)
}

/**
 * A card photo's `order` is one above that of the photo that it replaced, so another device's later
 * edit of the meaning does not bring that photo back. `listCardPhotos` sorts by the same keys.
 */
export function findLatestPhoto(entries: DeckCard[]): Photo | null {
  const candidates = entries.flatMap(({ content: { photo }, updatedAt }) =>
    photo ? { ...photo, updatedAt, photo } : [],
  )
  return sortBy(candidates, ["order", "updatedAt", "id"]).at(-1)?.photo ?? null
}

function buildContents(
  { card, ownEntries, inheritedEntries }: EntryGroup,
  changes: CardChanges,
): DeckCardContent[] {
  // Only its names identify a non-catalog card, and `card.name` may come from an inherited entry.
  const namingEntries = card.cardKey === null ? [...ownEntries, ...inheritedEntries] : ownEntries
  const storedContents = namingEntries.map(entry => entry.content)
  const { formerNames = [], meanings = [], photo = findLatestPhoto(ownEntries) } = changes
  // Two devices may have given the card different names, and readings may hold either.
  const storedNames = storedContents
    .filter(content => content.formerNames.length > 0)
    .flatMap(content => [...content.formerNames, content.name])
  const mergedNames = mergeFormerNames(card.name, [...formerNames, ...storedNames])
  const nameChunks = chunk(mergedNames, MAX_FORMER_NAME_COUNT)
  const texts = packMeanings(meanings)
  // A catalog card needs an entry only to hold a photo, former names or a meaning.
  const minEntryCount = card.cardKey === null || photo ? 1 : 0
  const entryCount = Math.max(minEntryCount, nameChunks.length, texts.length)

  return Array.from({ length: entryCount }, (_, index) =>
    deckCardContentSchema.parse({
      ...card,
      isFreeText: [card, ...storedContents].some(item => item.isFreeText),
      formerNames: nameChunks[index],
      meaning: texts[index],
      photo: index === 0 ? photo : null,
    }),
  )
}

/** A change of case or accents keeps one former name, because that marks the card as renamed. */
function mergeFormerNames(name: string, formerNames: string[]): string[] {
  const distinctNames = listFormerNames(name, formerNames)
  return distinctNames.length > 0 ? distinctNames : formerNames.slice(0, 1)
}

/** Clears the meanings that `changes` replace and the photo that they remove. Omits unchanged entries. */
function clearReplacedFields(entries: DeckCard[], { meanings, photo }: CardChanges): DeckCard[] {
  return entries.flatMap(entry => {
    const content = {
      ...entry.content,
      ...(meanings && { meaning: null }),
      ...(photo === null && { photo }),
    }
    return isEqual(entry.content, content) ? [] : buildBackdatedChange({ ...entry, content })
  })
}

/** Writes `contents` over `entries`. Unchanged entries are omitted, and surplus ones are deleted. */
function replaceEntries(
  entries: DeckCard[],
  contents: DeckCardContent[],
  scope: WriteScope,
): JournalRecord[] {
  const rankedEntries = sortBy(entries, [entry => Number(isConflictCopy(entry))])
  const changedEntries = contents.flatMap((content, index) => {
    const entry = rankedEntries[index]
    if (!entry) return createEntry(content, scope)
    return isEqual(entry.content, content) ? [] : { ...buildLocalChange(entry, scope.now), content }
  })
  // Their content has moved to the other entries, so the tombstones have nothing to restore.
  const tombstones = rankedEntries.slice(contents.length).map(entry => ({
    ...buildLocalChange(entry, scope.now),
    deletedAt: scope.now.toISOString(),
    content: null,
  }))
  return [...changedEntries, ...tombstones]
}

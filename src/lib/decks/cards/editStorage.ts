import { compact } from "es-toolkit/array/compact"
import { orderBy } from "es-toolkit/array/orderBy"
import { uniq } from "es-toolkit/array/uniq"

import type { Database } from "@/lib/database/createDatabase"
import { runInTransaction } from "@/lib/database/operations"
import type { Language } from "@/lib/i18n/languages"
import { identifyCard, type CardReference, type IdentifiedCard } from "@/lib/records/cardIdentity"
import { getDisplayName, type Collection } from "@/lib/records/collection"
import { loadCollection } from "@/lib/records/collectionStorage"
import { isFromOtherDeck, resolveDeck, type DeckReference } from "@/lib/records/deckIdentity"
import type { Photo } from "@/lib/records/schemas/fields"
import type { JournalScope, WriteScope } from "@/lib/records/scope"
import { putRecords } from "@/lib/records/storage"
import type { DeckCard } from "@/lib/records/types"
import { normalizeName } from "@/lib/utils/text"

import { buildEditRecords, createEntry, filterByDeck, findLatestPhoto } from "./entryMerge"
import { listCardEntries } from "./entryStorage"
import { listKnownCards } from "./knownCardStorage"
import { listDistinctMeanings } from "./meanings"
import { planRename } from "./rename"
import type { MeaningFormValues } from "./schema"

export type CardAddition = { deck: DeckReference; names: string[] }
export type CardRename = { card: CardReference; name: string; language: Language }
export type CardPhotoEdit = { card: CardReference; photo: Photo | null }

export async function addCards(
  database: Database,
  { deck, names }: CardAddition,
  scope: WriteScope,
): Promise<void> {
  const { deckId, deckNameText } = resolveDeck(await loadCollection(database, scope), deck)
  const entries = names.map(name =>
    createEntry({ name, cardKey: null, deckId, deckNameText }, scope),
  )
  await putRecords(database, entries)
}

/** Also keeps a meaning that the editor never showed, such as one pulled while it was open. */
export function saveCardMeaning(
  database: Database,
  { card: reference, texts, baseTexts }: Omit<MeaningFormValues, "name">,
  scope: WriteScope,
): Promise<void> {
  return runInTransaction(database, async transaction => {
    const { collection, card, entries } = await loadCard(transaction, reference, scope)
    const unseenMeanings = listDistinctMeanings(entries).filter(
      meaning => !baseTexts.some(text => text.includes(meaning)),
    )
    const meanings = uniq([...compact(texts), ...unseenMeanings])
    await putRecords(transaction, buildEditRecords(collection, { card, entries, meanings }, scope))
  })
}

/** Returns the photo that the card had in its deck before. */
export function saveCardPhoto(
  database: Database,
  { card: reference, photo }: CardPhotoEdit,
  scope: WriteScope,
): Promise<Photo | null> {
  return runInTransaction(database, async transaction => {
    const { collection, card, entries } = await loadCard(transaction, reference, scope)
    const deckEntries = filterByDeck(collection, entries, card.deckKey)
    const ownEntries = deckEntries.filter(entry => !isFromOtherDeck(entry.content, card))
    const latestPhoto = findLatestPhoto(deckEntries)
    const order = latestPhoto ? latestPhoto.order + 1 : 0
    const edit = { card, entries, photo: photo && { ...photo, order } }
    await putRecords(transaction, buildEditRecords(collection, edit, scope))
    return findLatestPhoto(ownEntries) ?? latestPhoto
  })
}

/** Merges the card with the card of its deck that has or had `name`: see `planRename`. */
export function renameCard(
  database: Database,
  { card: reference, name, language }: CardRename,
  scope: JournalScope,
): Promise<void> {
  return runInTransaction(database, async transaction => {
    const collection = await loadCollection(transaction, scope)
    const card = identifyCard(collection, reference)
    const knownCards = await listKnownCards(transaction, { deck: card, language }, scope)
    const plan = planRename({ collection, deck: card, knownCards }, card, name)
    if (plan.action === "reject") {
      throw new Error(
        `Catalog cards "${card.cardKey}" and "${plan.otherCard.cardKey}" cannot merge`,
      )
    }

    const cards = plan.action === "merge" ? [card, plan.otherCard] : [card]
    const entries: DeckCard[] = []
    for (const { identity } of cards) {
      entries.push(...(await listCardEntries(transaction, { identity }, scope)))
    }
    const otherName = plan.action === "merge" ? plan.otherCard.name : name
    const edit = {
      card: {
        ...card,
        name: normalizeName(otherName) === normalizeName(name) ? otherName : name,
        cardKey: cards.find(({ cardKey }) => cardKey !== null)?.cardKey ?? null,
        isFreeText: cards.some(({ isFreeText }) => isFreeText),
      },
      entries: orderBy(entries, ["updatedAt"], ["desc"]),
      formerNames: cards.map(formerCard => getDisplayName(formerCard, language)),
    }
    await putRecords(transaction, buildEditRecords(collection, edit, scope))
  })
}

async function loadCard(
  database: Database,
  reference: CardReference,
  scope: WriteScope,
): Promise<{ collection: Collection; card: IdentifiedCard; entries: DeckCard[] }> {
  const collection = await loadCollection(database, scope)
  const card = identifyCard(collection, reference)
  const entries = await listCardEntries(database, { identity: card.identity }, scope)
  return { collection, card, entries }
}

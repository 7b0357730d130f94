import { compact } from "es-toolkit/array/compact"
import { orderBy } from "es-toolkit/array/orderBy"
import { uniq } from "es-toolkit/array/uniq"

import type { Database } from "@/lib/database/createDatabase"
import { runInTransaction } from "@/lib/database/operations"
import type { Language } from "@/lib/i18n/languages"
import { identifyCard, type CardReference } from "@/lib/records/cardIdentity"
import { getDisplayName } from "@/lib/records/collection"
import { loadCollection } from "@/lib/records/collectionStorage"
import { resolveDeck, type DeckReference } from "@/lib/records/deckIdentity"
import { deleteRecord } from "@/lib/records/localWrite"
import type { Photo } from "@/lib/records/schemas/fields"
import type { JournalScope, WriteScope } from "@/lib/records/scope"
import { putRecords } from "@/lib/records/storage"
import type { DeckCard } from "@/lib/records/types"

import { buildEditRecords, createEntry, type CardChanges } from "./entryMerge"
import { isCardRemovable, listCardEntries } from "./entryStorage"
import { listKnownCards } from "./knownCardStorage"
import { listDistinctMeanings } from "./meanings"
import { planRename } from "./rename"

export type CardAddition = { deck: DeckReference; names: string[] }
export type CardRename = { card: CardReference; name: string; language: Language }

export type MeaningEdit = {
  card: CardReference
  /** One text, or several if merged meanings exceed the limit together. */
  texts: string[]
  /** The `texts` that the editor opened with. */
  baseTexts: string[]
}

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
  { card, texts, baseTexts }: MeaningEdit,
  scope: WriteScope,
): Promise<void> {
  return updateCard(database, card, scope, entries => {
    const unseenMeanings = listDistinctMeanings(entries).filter(
      meaning => !baseTexts.some(text => text.includes(meaning)),
    )
    return { meanings: uniq([...compact(texts), ...unseenMeanings]) }
  })
}

export function saveCardPhoto(
  database: Database,
  { card, photo }: { card: CardReference; photo: Photo | null },
  scope: WriteScope,
): Promise<void> {
  return updateCard(database, card, scope, () => ({ photo }))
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
    const edit = {
      card: {
        ...card,
        name,
        cardKey: cards.find(({ cardKey }) => cardKey !== null)?.cardKey ?? null,
        isFreeText: cards.some(({ isFreeText }) => isFreeText),
      },
      entries: orderBy(entries, ["updatedAt"], ["desc"]),
      formerNames: cards.map(formerCard => getDisplayName(formerCard, language)),
    }
    await putRecords(transaction, buildEditRecords(collection, edit, scope))
  })
}

export function removeCard(
  database: Database,
  reference: CardReference,
  scope: WriteScope,
): Promise<void> {
  return runInTransaction(database, async transaction => {
    const card = identifyCard(await loadCollection(transaction, scope), reference)
    if (!(await isCardRemovable(transaction, card, scope))) {
      throw new Error("removeCard requires a card that has no cardKey and is in no reading")
    }
    for (const entry of await listCardEntries(transaction, { identity: card.identity }, scope)) {
      await deleteRecord(transaction, entry, scope)
    }
  })
}

function updateCard(
  database: Database,
  reference: CardReference,
  scope: WriteScope,
  buildChanges: (entries: DeckCard[]) => CardChanges,
): Promise<void> {
  return runInTransaction(database, async transaction => {
    const collection = await loadCollection(transaction, scope)
    const card = identifyCard(collection, reference)
    const entries = await listCardEntries(transaction, { identity: card.identity }, scope)
    const edit = { card, entries, ...buildChanges(entries) }
    await putRecords(transaction, buildEditRecords(collection, edit, scope))
  })
}

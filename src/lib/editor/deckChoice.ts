import { uniqBy } from "es-toolkit/array/uniqBy"

import { createCardParser } from "@/lib/cards/cardParser"
import { inferCardSystem } from "@/lib/cards/inferCardSystem"
import type { Database } from "@/lib/database/createDatabase"
import { listUsedDecks } from "@/lib/decks/usage"
import type { Language } from "@/lib/i18n/languages"
import type { Collection } from "@/lib/records/collection"
import { loadCollection } from "@/lib/records/collectionStorage"
import {
  convertToResolvedDeck,
  findDeck,
  hasOwnDeck,
  NO_DECK,
  pickDeckReference,
  resolveDeck,
  type DeckReference,
  type ResolvedDeck,
} from "@/lib/records/deckIdentity"
import type { JournalScope } from "@/lib/records/scope"
import type { Deck } from "@/lib/records/types"
import { selectVisibleReadings } from "@/lib/records/visibility"
import { capitalizeText } from "@/lib/utils/text"

import type { FormCard } from "./schema"

export function createDeckReference(deck: Deck): DeckReference {
  return pickDeckReference(convertToResolvedDeck(deck))
}

/** Parses the `shorthand` of each card again, as if it had been typed after choosing `deck`. */
export function reparseShorthand(
  cards: FormCard[],
  deck: ResolvedDeck,
  language: Language,
): FormCard[] {
  const { parseCard } = createCardParser(deck, language)
  return cards.map(card => {
    if (!card.shorthand || hasOwnDeck(card, deck)) return card
    const { name, cardKey } = parseCard(card.shorthand).card
    // "3 of bows" still names its card in a tarot deck that lacks that suit name.
    if (!cardKey && deck.cardSystem !== "custom") return card
    return { ...card, name: capitalizeText(name), cardKey }
  })
}

/** The deck of the latest visible reading that has one, and otherwise the only owned deck. */
export async function findDefaultDeck(
  database: Database,
  scope: JournalScope,
): Promise<DeckReference> {
  const collection = await loadCollection(database, scope)
  const lastUsed = await selectVisibleReadings(database, scope)
    // A cross join makes SQLite scan the readings newest first, and stop at the first match.
    .crossJoin("deckReferences")
    .whereRef("deckReferences.recordRowId", "=", "readings.recordRowId")
    .select(["deckId", "deckNameText", "cardSystem"])
    .where("isSecondDeck", "=", 0)
    .where("deckNameText", "is not", null)
    .orderBy("occurredAt", "desc")
    .orderBy("readings.recordRowId", "desc")
    .limit(1)
    .executeTakeFirst()
  const [lastDeck] = filterChoices(collection, lastUsed ? [lastUsed] : [])
  const [ownedDeck = NO_DECK, otherDeck] = filterChoices(
    collection,
    collection.decks.map(createDeckReference),
  )
  return pickDeckReference(lastDeck ?? (otherDeck ? NO_DECK : ownedDeck))
}

/** The owned and the typed decks, most recently used first, then the unused ones, newest first. */
export async function listDeckChoices(
  database: Database,
  scope: JournalScope,
): Promise<ResolvedDeck[]> {
  const collection = await loadCollection(database, scope)
  // A deck's name never goes dormant, so dormant readings count too.
  const usedDecks = await listUsedDecks(database, { ...scope, isPremium: true })
  return filterChoices(collection, [
    ...usedDecks,
    ...collection.decks.map(createDeckReference).reverse(),
  ])
}

/** Omits wished, deleted and repeated decks. A typed deck without a system gets its name's. */
function filterChoices(collection: Collection, references: DeckReference[]): ResolvedDeck[] {
  const decks = references
    .filter(reference => {
      const deck = findDeck(collection, reference)
      return deck ? deck.content.status === "owned" : reference.deckId === null
    })
    .map(reference => resolveDeck(collection, reference))
    .map(deck => ({
      ...deck,
      cardSystem: deck.cardSystem ?? inferCardSystem(deck.deckNameText ?? ""),
    }))
  return uniqBy(decks, deck => deck.deckKey)
}

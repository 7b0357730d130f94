import { uniqBy } from "es-toolkit/array/uniqBy"
import { sql } from "kysely"

import type { CardSystem } from "@/lib/cards/catalog/cardKeys"
import { matchCardName } from "@/lib/cards/matching/matchCardName"
import type { Database } from "@/lib/database/createDatabase"
import { identifyCard, type IdentifiedCard } from "@/lib/records/cardIdentity"
import type { Collection } from "@/lib/records/collection"
import {
  convertToResolvedDeck,
  NO_DECK,
  type DeckReference,
  type ResolvedDeck,
} from "@/lib/records/deckIdentity"
import { isInOwnerScope, type OwnerScope } from "@/lib/records/scope"

/** A number alone means a different card in each card system. */
const BARE_NUMBER = /^\P{L}+$/u

/**
 * Returns a function that lists the cards that a name denotes exactly: those of them that the
 * journal holds, or else the catalog card.
 */
export async function createCardFinder(
  database: Database,
  collection: Collection,
  scope: OwnerScope,
): Promise<(name: string) => Promise<IdentifiedCard[]>> {
  const collectionDecks = collection.decks.map(convertToResolvedDeck)
  const decks = [...collectionDecks, ...(await listReferencedDecks(database))]
  const decksWithSuitNames = collectionDecks.filter(deck => deck.suitNames !== null)

  return async name => {
    const catalogCards = [
      ...matchTarotName(collection, name),
      ...decksWithSuitNames.flatMap(deck => matchCatalogName(collection, name, deck)),
      ...matchCatalogName(collection, name, { ...NO_DECK, cardSystem: "lenormand" }),
    ]
    // Identifying a free-text name applies each deck's renames, former names included.
    const ownCards = decks.map(deck =>
      identifyCard(collection, { ...deck, name, cardKey: null, isFreeText: true }),
    )
    const cards = uniqBy([...catalogCards, ...ownCards], card => card.identity)
    const usedCards = await filterUsedCards(database, cards, scope)
    return usedCards.length > 0 ? usedCards : catalogCards.slice(0, 1)
  }
}

/** "Prince of Cups" names one card only in a Thoth deck. */
function matchTarotName(collection: Collection, name: string): IdentifiedCard[] {
  const isAmbiguous = matchCardName(name, null).cardKeys.length > 1
  const cardSystem: CardSystem | null = isAmbiguous && name.includes(" ") ? "thoth" : null
  return matchCatalogName(collection, name, { ...NO_DECK, cardSystem })
}

function matchCatalogName(
  collection: Collection,
  name: string,
  deck: DeckReference & Partial<Pick<ResolvedDeck, "suitNames">>,
): IdentifiedCard[] {
  const { cardKeys, isApproximate, remark } = matchCardName(name, deck.cardSystem, deck.suitNames)
  if (cardKeys.length > 1 || isApproximate || remark !== "" || BARE_NUMBER.test(name)) return []
  return cardKeys.map(cardKey =>
    identifyCard(collection, { ...deck, name, cardKey, isFreeText: false }),
  )
}

/** Includes typed and deleted decks, and the absent deck of a reading without one. */
async function listReferencedDecks(database: Database): Promise<DeckReference[]> {
  // The subquery reads only the index.
  const { rows } = await sql<DeckReference>`
    select deckId, deckNameText, cardSystem
    from (select recordRowId, deckKey from deckReferences group by deckKey)
    cross join deckReferences using (recordRowId, deckKey)`.execute(database)
  return rows
}

/** The cards that are in one of the owner's readings or have an entry, under their stored names. */
async function filterUsedCards(
  database: Database,
  cards: IdentifiedCard[],
  scope: OwnerScope,
): Promise<IdentifiedCard[]> {
  const { rows } = await sql<{ name: string | null }>`
    select coalesce(
      (select name from drawnCards cross join readings using (recordRowId)
        where identity = card.value and ${isInOwnerScope("readings", scope)}),
      (select contentJson ->> 'name' from deckCards cross join records on records.rowId = recordRowId
        where identity = card.value and ${isInOwnerScope("deckCards", scope)})
    ) as name
    from json_each(${JSON.stringify(cards.map(card => card.identity))}) as card
    order by card.key`.execute(database)
  return cards.flatMap((card, index) => {
    const name = rows[index]?.name
    if (!name) return []
    return card.isRenamed ? card : { ...card, name }
  })
}

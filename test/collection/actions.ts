import * as fc from "fast-check"

import type { CardSystem } from "@/lib/cards/catalog/cardKeys"
import { parseCardEntry } from "@/lib/cards/parseCardEntry"
import type { Database } from "@/lib/database/createDatabase"
import { addCards, renameCard, saveCardMeaning, saveCardPhoto } from "@/lib/decks/cards/editStorage"
import { listKnownCards } from "@/lib/decks/cards/knownCardStorage"
import { planRename } from "@/lib/decks/cards/rename"
import { getDeckKind } from "@/lib/decks/deckKind"
import { deleteRecords, restoreRecords } from "@/lib/journal/recentlyDeleted/storage"
import { listDecks, loadCollection } from "@/lib/records/collectionStorage"
import { NO_DECK, pickDeckReference, resolveDeck } from "@/lib/records/deckIdentity"
import type { JournalScope } from "@/lib/records/scope"
import { editDeck, insertDeck, insertReading } from "@test/database"
import { buildCard, buildPhoto } from "@test/factories"

import { listShownCards, type ShownCard } from "./snapshots"

const DECK_NAMES = ["Moss", "moss", "Fern"]
const CARD_NAMES = ["Otter", "otter", "Ottre", "Heron", "The Moon", "The Sun", "Fox", "3oC"]
const CARD_SYSTEMS: CardSystem[] = ["custom", "rider_waite", "lenormand"]

export type Journal = {
  database: Database
  scope: JournalScope
  /** The ids of each deletion that has not been restored. */
  deletions: string[][]
  writtenMeanings: string[]
}

/** `index` selects a deck or a drawn card, modulo their count. */
type ActionInput = { index: number; deckName: string; cardName: string; cardSystem: CardSystem }
type ActionHandler = (journal: Journal, input: ActionInput) => Promise<unknown>
type Action = ActionInput & { type: keyof typeof ACTION_HANDLERS }

const ACTION_HANDLERS = {
  addDeck: ({ database, scope }, { deckName: name, cardSystem }) =>
    insertDeck(database, { name, cardSystem, kind: getDeckKind(cardSystem) }, scope),

  async renameDeck({ database, scope }, { index, deckName: name }) {
    const deck = selectItem(await listDecks(database, scope), index)
    if (deck) await editDeck(database, deck, { name })
  },

  async correctCardSystem({ database, scope }, { index, cardSystem }) {
    const deck = selectItem(await listDecks(database, scope), index)
    if (deck) await editDeck(database, deck, { cardSystem, kind: getDeckKind(cardSystem) })
  },

  async deleteDeck({ database, scope, deletions }, { index }) {
    const deck = selectItem(await listDecks(database, scope), index)
    if (deck) deletions.push(await deleteRecords(database, [deck], scope))
  },

  restoreDeck: ({ database, scope, deletions }) =>
    restoreRecords(database, deletions.pop() ?? [], scope),

  /** The first card is from `deckName`, which may be typed, and the second from any added deck. */
  async addReading({ database, scope }, { index, deckName, cardName, cardSystem }) {
    const collection = await loadCollection(database, scope)
    const deck = resolveDeck(collection, { deckId: null, deckNameText: deckName, cardSystem })
    const deckId = selectItem(collection.decks, index)?.id
    const decks = deckId ? [deck, resolveDeck(collection, { ...NO_DECK, deckId })] : [deck]
    const cards = decks.map((cardDeck, order) => {
      const { card } = parseCardEntry(cardName, cardDeck.cardSystem, "en")
      return buildCard({ ...card, ...pickDeckReference(cardDeck), order })
    })
    await insertReading(database, { ...pickDeckReference(deck), cards }, scope)
  },

  addCard: createCardHandler(({ database, scope }, deck, { cardName }) =>
    addCards(database, { deck, names: [cardName] }, scope),
  ),

  renameCard: createCardHandler(async ({ database, scope }, card, { cardName: name }) => {
    const collection = await loadCollection(database, scope)
    const knownCards = await listKnownCards(database, { deck: card, language: "en" }, scope)
    if (planRename({ collection, deck: card, knownCards }, card, name).action === "reject") return
    await renameCard(database, { card, name, language: "en" }, scope)
  }),

  /** With empty `baseTexts`, the save keeps the card's stored meanings. */
  addMeaning: createCardHandler(({ database, scope, writtenMeanings }, card) => {
    const text = `<meaning ${writtenMeanings.length}>`
    writtenMeanings.push(text)
    return saveCardMeaning(database, { card, texts: [text], baseTexts: [] }, scope)
  }),

  setPhoto: createCardHandler(({ database, scope }, card) =>
    saveCardPhoto(database, { card, photo: buildPhoto() }, scope),
  ),
} satisfies Record<string, ActionHandler>

export function createJournal(database: Database, scope: JournalScope): Journal {
  return { database, scope, deletions: [], writtenMeanings: [] }
}

export function createActionsArbitrary(
  actionCount: number,
  types: readonly Action["type"][] = Object.keys(ACTION_HANDLERS) as Action["type"][],
): fc.Arbitrary<Action[]> {
  const action = fc.record({
    type: fc.constantFrom(...types),
    index: fc.nat(11),
    deckName: fc.constantFrom(...DECK_NAMES),
    cardName: fc.constantFrom(...CARD_NAMES),
    cardSystem: fc.constantFrom(...CARD_SYSTEMS),
  })
  return fc.array(action, { minLength: actionCount, maxLength: actionCount })
}

/** Advances the journal's clock by one second before each action. */
export async function applyActions(journal: Journal, actions: Action[]): Promise<void> {
  for (const action of actions) {
    journal.scope = { ...journal.scope, now: new Date(journal.scope.now.getTime() + 1_000) }
    await ACTION_HANDLERS[action.type](journal, action)
  }
}

function createCardHandler(
  editCard: (journal: Journal, card: ShownCard, input: ActionInput) => Promise<unknown>,
): ActionHandler {
  return async (journal, input) => {
    const card = selectItem(await listShownCards(journal), input.index)
    if (card) await editCard(journal, card, input)
  }
}

function selectItem<Item>(items: Item[], index: number): Item | undefined {
  return items[index % items.length]
}

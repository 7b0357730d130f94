import { identifyCard, type IdentifiedCard } from "@/lib/records/cardIdentity"
import type { Collection } from "@/lib/records/collection"
import type { DeckReference } from "@/lib/records/deckIdentity"
import { normalizeName } from "@/lib/utils/text"

/** A deck and the result of `listKnownCards` for it. */
export type DeckCardList = {
  collection: Collection
  deck: DeckReference
  knownCards: IdentifiedCard[]
}

type RenamePlan =
  | { action: "rename" }
  /** "reject": both are catalog cards, which never merge. */
  | { action: "merge" | "reject"; otherCard: IdentifiedCard }

/** The lookup lists the `knownCards` whose current name is `name`, then the one that it identifies. */
export function createNameLookup({
  collection,
  deck,
  knownCards,
}: DeckCardList): (name: string) => IdentifiedCard[] {
  const normalizedNames = knownCards.map(card => normalizeName(card.name))

  return name => {
    const normalizedName = normalizeName(name)
    const card = identifyCard(collection, { ...deck, name, cardKey: null, isFreeText: false })
    return [
      ...knownCards.filter((_, index) => normalizedNames[index] === normalizedName),
      ...knownCards.filter(({ identity }) => identity === card.identity),
    ]
  }
}

export function planRename(list: DeckCardList, card: IdentifiedCard, name: string): RenamePlan {
  const otherCard = createNameLookup(list)(name).find(({ identity }) => identity !== card.identity)
  if (!otherCard) return { action: "rename" }
  if (card.cardKey === null || otherCard.cardKey === null) return { action: "merge", otherCard }

  // A catalog card may take the name that another one had: some decks call the Knight "King".
  const isNameInUse = normalizeName(otherCard.name) === normalizeName(name)
  return isNameInUse ? { action: "reject", otherCard } : { action: "rename" }
}

import type { CardKey, CardSystem } from "./catalog/cardKeys"
import { matchCardName } from "./matching/matchCardName"
import { splitOrientation } from "./orientation"

/**
 * Finds the catalog cards that `input` can mean: none for free text, several where it is ambiguous.
 * A null `cardSystem` is an unknown deck, which matches the tarot names of every system.
 */
export function resolveCardName(
  input: string,
  cardSystem: CardSystem | null,
): { cardKeys: CardKey[]; isReversed: boolean } {
  const { name, isReversed } = splitOrientation(input)
  return { cardKeys: matchCardName(name, cardSystem).cardKeys, isReversed }
}

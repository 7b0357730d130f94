import type { CardSystem } from "@/lib/cards/catalog/cardKeys"
import { inferCardSystem } from "@/lib/cards/inferCardSystem"
import type { DeckKind } from "@/lib/records/schemas/deck"
import { normalizeName } from "@/lib/utils/text"

/** The first card system of each kind is its default. */
export const KIND_CARD_SYSTEMS = {
  tarot: ["rider_waite", "thoth", "marseille"],
  oracle: ["custom", "lenormand"],
} as const satisfies Record<DeckKind, CardSystem[]>

export function getDeckKind(cardSystem: CardSystem): DeckKind {
  return KIND_CARD_SYSTEMS.tarot.some(system => system === cardSystem) ? "tarot" : "oracle"
}

/** The system that `name` mentions, or else the default system of `latestSystem`'s kind. */
export function suggestCardSystem(name: string, latestSystem: CardSystem): CardSystem {
  const kind = normalizeName(name).includes("tarot") ? "tarot" : getDeckKind(latestSystem)
  return inferCardSystem(name) ?? KIND_CARD_SYSTEMS[kind][0]
}

import { uniqBy } from "es-toolkit/array/uniqBy"

import { getDeckCardKey, pickCardReference, type CardReference } from "@/lib/records/cardIdentity"
import type { ResolvedDrawnCard } from "@/lib/records/collection"

/** A card whose face is cut from a photo. `reversed` means that it is upside down in that photo. */
export type FaceTarget = CardReference & { reversed: boolean; position: string | null }

/** The distinct cards of a reading, in its order. */
export function listFaceTargets(cards: ResolvedDrawnCard[]): FaceTarget[] {
  return uniqBy(cards, getDeckCardKey).map(card => ({
    ...pickCardReference(card),
    reversed: card.reversed,
    position: card.position,
  }))
}

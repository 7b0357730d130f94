import type { LenormandKey, MajorKey, MinorKey, MinorSuit, Rank } from "../catalog/cardKeys"

/** `question` must fit both orientations. */
type TarotTexts = { upright: string; reversed: string; question: string }
type LenormandTexts = Omit<TarotTexts, "reversed">

export type MajorMeanings = Record<MajorKey, TarotTexts>
export type SuitMeanings<Suit extends MinorSuit> = Record<`${Rank}_of_${Suit}`, TarotTexts>
export type LenormandMeanings = Record<LenormandKey, LenormandTexts>

/**
 * One language's model-written texts. All tarot card systems share them, so a text contains
 * neither the card's name nor a description of its artwork.
 */
export type MeaningTable = {
  tarot: Record<MajorKey | MinorKey, TarotTexts>
  lenormand: LenormandMeanings
}

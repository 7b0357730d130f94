import type { LenormandKey, MajorKey, MinorSuit, Rank } from "../catalog/cardKeys"

/** Anything that has a name of its own. A minor card's name is built from its rank and suit. */
export type Term = MajorKey | LenormandKey | Rank | MinorSuit

export type Vocabulary = {
  /** The Rider-Waite and Lenormand names. */
  names: Record<Term, string>
  thothNames: Partial<Record<Term, string>>
  marseilleNames: Partial<Record<Term, string>>
  /** Names that other decks print. They are recognized and never displayed. */
  synonyms: Partial<Record<Term, string[]>>
  /** The titles of the two to the ten of each suit in a Thoth deck. */
  thothTitles: Record<MinorSuit, string[]>
  formatMinorName: (rankName: string, suitName: string) => string
}

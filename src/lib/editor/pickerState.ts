import type { DeckReference } from "@/lib/records/deckIdentity"

/** Where the card picker places its first card. See `placeCards` for the values of `order`. */
export type CardTarget = {
  order: number
  /** The label of a new extra card, such as "Jumper". */
  label?: string
  /** Edits the name of the card at `order`, which keeps its orientation. */
  isCorrection?: boolean
}

/** Only the draft keeps this state. It reopens the picker if it has a `target`. */
export type PickerState = {
  /** Set together with `text`, the unfinished input. */
  target?: CardTarget
  text?: string
  /** The deck that further cards are taken from, if it is not the reading's. */
  secondDeck?: DeckReference
}

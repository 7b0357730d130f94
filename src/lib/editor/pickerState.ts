/** Where the card picker places its first card. See `placeCards` for the values of `order`. */
export type CardTarget = {
  order: number
  /** The label of a new extra card, such as "Jumper". */
  label?: string
}

/** The card picker's unfinished input. Only the draft keeps it, and reopens the picker with it. */
export type PickerState = { target: CardTarget; text: string }

import type { CardKey } from "@/lib/cards/catalog/cardKeys"
import type { Answer, ReadingType } from "@/lib/records/schemas/reading"
import type { PresetName } from "@/lib/spreads/presets"

import type { SampleDeckKey } from "./sampleDecks"

/** A catalog card has a `key`; a free-text card has a `name`. */
type SampleCard = ({ key: CardKey } | { name: string }) & {
  reversed?: boolean
  /** Defaults to the label that the reading type gives this index. */
  position?: string
  note?: string
  /** Defaults to the reading's deck. */
  deck?: SampleDeckKey
}

export type SampleReading = {
  /** Calendar years, subtracted in addition to `daysAgo`. */
  yearsAgo?: number
  daysAgo: number
  /** Local time as HH:mm. */
  time: string
  deck: SampleDeckKey
  type: ReadingType
  customTypeLabel?: string
  /** Supplies the name, the layout and the labels. Cards past its end are extra cards. */
  preset?: PresetName
  answer?: Answer
  question?: string
  cards: SampleCard[]
  /** HTML blocks, in order. */
  interpretation: string[]
  notes?: string
  followUpAfterDays?: number
  outcome?: string
  tags?: string[]
  querent?: string
  isFavorite?: boolean
}

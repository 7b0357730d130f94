import type { CardKey } from "@/lib/cards/catalog/cardKeys"
import type { ReadingType } from "@/lib/records/schemas/reading"

import type { SampleDeckKey } from "./sampleDecks"

/** A catalog card has a `key`; a free-text card has a `name`. */
type SampleCard = ({ key: CardKey } | { name: string }) & {
  reversed?: boolean
  /** Defaults to the label that the reading type gives this index. */
  position?: string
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

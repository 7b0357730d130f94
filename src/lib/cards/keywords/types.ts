import type { CardKey, MajorKey, MinorKey } from "../catalog/cardKeys"

export type KeywordTable = {
  upright: Record<CardKey, string[]>
  reversed: Record<MajorKey | MinorKey, string[]>
}

import type { CardKey, MajorKey, MinorKey } from "../cardKeys"

export type KeywordTable = {
  upright: Record<CardKey, string[]>
  reversed: Record<MajorKey | MinorKey, string[]>
}

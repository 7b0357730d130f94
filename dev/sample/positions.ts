import { i18n } from "@/lib/i18n/i18n"
import { READING_TYPES, type ReadingType } from "@/lib/records/schemas/reading"
import { createTypeLayout } from "@/lib/spreads/readingLayout"

const POSITIONS_BY_TYPE = new Map(
  READING_TYPES.map(type => [type, createTypeLayout(type, i18n.getFixedT("en"))]),
)

export function getDefaultPosition(type: ReadingType, cardIndex: number): string | null {
  return POSITIONS_BY_TYPE.get(type)?.[cardIndex]?.label ?? null
}

import type { ReadingContent, ReadingType } from "@/lib/records/schemas/reading"
import { normalizeName } from "@/lib/utils/text"

type Spread = Pick<ReadingContent, "type" | "customTypeLabel">

const TYPE_PATTERNS: [ReadingType, RegExp][] = [
  ["single", /^(?:single|one|1|daily)(?: card)?(?: draw| pull| spread)?$|^card of the day$/],
  [
    "single",
    /^(?:einzel|tages|eine |1 )karte$|^(?:un[ae]|1) cart[ae]$|^cart[ae] (?:del dia|du jour|unica|unique)$/,
  ],
  ["three", /^(?:three|3|drei|tres|trois)(?: (?:cards?|karten|cartas|cartes))?(?: spread)?$/],
  [
    "celtic_cross",
    /^(?:celtic cross(?: spread)?|keltisches kreuz|cruz celta|croix celt(?:e|ique))$/,
  ],
  ["yes_no", /^(?:yes|ja|si|oui) (?:(?:or|oder|o|ou) )?(?:no|nein|non)$/],
  ["custom", /^custom$/],
]
const TYPES_BY_CARD_COUNT: Record<number, ReadingType> = { 1: "single", 3: "three" }

/** An unknown name becomes a custom spread's label. Without a name, the card count decides. */
export function readSpread(spreadName: string, cardCount: number): Spread {
  if (spreadName === "")
    return { type: TYPES_BY_CARD_COUNT[cardCount] ?? "custom", customTypeLabel: null }

  const normalizedName = normalizeName(spreadName)
  const [type] = TYPE_PATTERNS.find(([, pattern]) => pattern.test(normalizedName)) ?? []
  return type ? { type, customTypeLabel: null } : { type: "custom", customTypeLabel: spreadName }
}

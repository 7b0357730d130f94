import { createMatch, type CardMatch } from "./cardMatch"
import { matchMajorCard, matchMajorContraction } from "./matchMajorCard"
import { matchMinorCard, matchOwnSuit } from "./matchMinorCard"
import { matchNamedCard } from "./matchNamedCard"
import { matchThothTitle } from "./matchThothTitle"
import { splitNameWords } from "./nameWords"
import { createTermIndex } from "./termIndex"
import { LENORMAND_KEYS, type CardSystem } from "../catalog/cardKeys"
import type { SuitNames } from "../vocabulary/cardNames"

const MAX_WORD_COUNT = 12
const TRAILING_REMARK = /[([][^()[\]]*[)\]]$/

const lenormandIndex = createTermIndex(LENORMAND_KEYS)

/** `name` has no reversal mark. `remark` is a bracketed ending, such as "(clarifier)", or "". */
export function matchCardName(
  name: string,
  cardSystem: CardSystem | null,
  suitNames: SuitNames | null = null,
): CardMatch & { remark: string } {
  const wholeMatch = matchWords(splitNameWords(name), cardSystem, suitNames)
  if (wholeMatch) return { ...wholeMatch, remark: "" }

  const remark = TRAILING_REMARK.exec(name)?.[0]
  const match =
    remark && matchWords(splitNameWords(name.slice(0, -remark.length)), cardSystem, suitNames)
  return match ? { ...match, remark } : { cardKeys: [], isFullName: false, remark: "" }
}

function matchWords(
  words: string[],
  cardSystem: CardSystem | null,
  suitNames: SuitNames | null,
): CardMatch | null {
  if (cardSystem === "custom" || words.length > MAX_WORD_COUNT) return null
  if (cardSystem === "lenormand") {
    return matchNamedCard(words, lenormandIndex, number =>
      LENORMAND_KEYS.filter((_cardKey, index) => index + 1 === number),
    )
  }

  const ownSuitMatch = suitNames && matchOwnSuit(words, cardSystem, suitNames)
  if (ownSuitMatch) return ownSuitMatch

  const majorMatch = matchMajorCard(words, cardSystem)
  const titleMatch = matchThothTitle(words, cardSystem)
  // In a Thoth deck, "Strength" is also the title of the Nine of Wands.
  if (majorMatch && titleMatch) return createMatch([...majorMatch.cardKeys, ...titleMatch.cardKeys])
  return (
    majorMatch ?? titleMatch ?? matchMinorCard(words, cardSystem) ?? matchMajorContraction(words)
  )
}

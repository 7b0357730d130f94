import { createMatch, type CardMatch } from "./cardMatch"
import { matchNamedCard } from "./matchNamedCard"
import { createTermIndex } from "./termIndex"
import { MAJOR_KEYS, type CardSystem, type MajorKey } from "../catalog/cardKeys"
import { getCardNumber, MAJOR_CARD_COUNT, MAJOR_CARDS } from "../catalog/catalogCards"

/** Words that only say that a major card follows: "m-fool", "trump 16", "Arcano XIII". */
const MAJOR_MARKERS = new Set(
  "m ma maj major majors trump trumps atu arcana arcanum grosse grosses arkana arkanum trumpf trumpfe arcano arcanos mayor mayores triunfo triunfos arcane arcanes majeur majeurs atout atouts lame".split(
    " ",
  ),
)
const VOWELLESS_NAME_PATTERN = /^[a-z][b-df-hj-np-tv-xz]{2,}$/

const majorIndex = createTermIndex(MAJOR_KEYS)

export function matchMajorCard(words: string[], cardSystem: CardSystem | null): CardMatch | null {
  const match = matchUnmarkedWords(words, cardSystem)
  if (match) return match

  const unmarkedWords = words.filter(word => !MAJOR_MARKERS.has(word))
  if (unmarkedWords.length === words.length) return null
  return createMatch(matchUnmarkedWords(unmarkedWords, cardSystem)?.cardKeys ?? [])
}

/** Matches an English name written without its vowels: "twr", "hrmt", "emprs". */
export function matchMajorContraction(words: string[]): CardMatch | null {
  const [word = ""] = words
  if (words.length > 1 || !VOWELLESS_NAME_PATTERN.test(word)) return null
  const pattern = new RegExp(`^${[...word].join(".*")}`)
  return createMatch(MAJOR_KEYS.filter(cardKey => pattern.test(cardKey.replace("the_", ""))))
}

function matchUnmarkedWords(words: string[], cardSystem: CardSystem | null): CardMatch | null {
  // Beside a name, a number only has to be right in some deck: "VIII Justice" is never Strength.
  const numberingSystem = words.length === 1 ? cardSystem : null
  return matchNamedCard(words, majorIndex, number => findByNumber(number, numberingSystem))
}

function findByNumber(number: number, cardSystem: CardSystem | null): MajorKey[] {
  // Some decks count the Fool last.
  if (number === MAJOR_CARD_COUNT) return ["the_fool"]

  const cardSystems: CardSystem[] = cardSystem ? [cardSystem] : ["rider_waite", "marseille"]
  return MAJOR_CARDS.filter(card =>
    cardSystems.some(system => getCardNumber(card, system) === number),
  ).map(card => card.key)
}

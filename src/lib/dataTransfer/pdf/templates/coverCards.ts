import type { FaceCard } from "@/lib/cards/art/cardDesign"
import type { ResolvedReading } from "@/lib/records/collection"

const COVER_CARD_COUNT = 3
const FALLBACK_CARD_KEYS = ["the_moon", "the_star", "the_sun"]

/** The most drawn cards, upright, in descending order of draws. */
export function selectCoverCards(contents: ResolvedReading[]): FaceCard[] {
  const drawsByKey = new Map<string, { card: FaceCard; drawCount: number }>()
  for (const { name, cardKey, photoId, identity: key } of contents.flatMap(
    content => content.cards,
  )) {
    const drawCount = (drawsByKey.get(key)?.drawCount ?? 0) + 1
    drawsByKey.set(key, { card: { name, cardKey, photoId }, drawCount })
  }
  const drawnCards = [...drawsByKey.values()]
    .sort((left, right) => right.drawCount - left.drawCount)
    .map(({ card }) => card)
  const fallbackCards = FALLBACK_CARD_KEYS.filter(cardKey => !drawsByKey.has(cardKey)).map(
    cardKey => ({ name: "", cardKey }),
  )
  return [...drawnCards, ...fallbackCards].slice(0, COVER_CARD_COUNT)
}

import { CardFan } from "@/components/cards/CardFan"
import { DecorativeCardFan } from "@/components/cards/DecorativeCardFan"
import type { ParsedReading } from "@/lib/import/schema"

const CARD_WIDTH = 80
const SAMPLE_READING_COUNT = 3

type ImportedCardFanProps = { readings: ParsedReading[] }

export function ImportedCardFan({ readings }: ImportedCardFanProps) {
  const cards = readings.slice(0, SAMPLE_READING_COUNT).flatMap(reading => reading.cards)
  if (cards.length === 0) return <DecorativeCardFan cardWidth={CARD_WIDTH} />
  return <CardFan cards={cards} cardWidth={CARD_WIDTH} variant="wide" />
}

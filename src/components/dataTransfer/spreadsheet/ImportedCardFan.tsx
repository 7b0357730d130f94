import { CardFan, DecorativeCardFan } from "@/components/cards/CardFan"
import type { ParsedReading } from "@/lib/dataTransfer/spreadsheet/format/types"
import { useIsShortScreen } from "@/lib/theme/layout"

const SAMPLE_READING_COUNT = 3

type ImportedCardFanProps = { readings: ParsedReading[] }

export function ImportedCardFan({ readings }: ImportedCardFanProps) {
  const cardWidth = useIsShortScreen() ? 48 : 80
  const cards = readings.slice(0, SAMPLE_READING_COUNT).flatMap(reading => reading.cards)
  if (cards.length === 0) return <DecorativeCardFan cardWidth={cardWidth} />
  return <CardFan cards={cards} cardWidth={cardWidth} variant="wide" />
}

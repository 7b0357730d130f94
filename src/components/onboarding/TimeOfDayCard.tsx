import { CardFace } from "@/components/cards/CardFace"
import { CardFlip } from "@/components/cards/CardFlip"
import type { MajorKey } from "@/lib/cards/catalog/cardKeys"
import { useContentWidth } from "@/lib/theme/layout"

function getCardKey(hour: number): MajorKey {
  if (hour >= 4 && hour < 11) return "the_star"
  return hour >= 11 && hour < 18 ? "the_sun" : "the_moon"
}

type TimeOfDayCardProps = { time: Date }

export function TimeOfDayCard({ time }: TimeOfDayCardProps) {
  const width = Math.round(useContentWidth() / 4)
  const cardKey = getCardKey(time.getHours())

  return (
    <CardFlip key={cardKey}>
      <CardFace name="" cardKey={cardKey} width={width} isLabelHidden />
    </CardFlip>
  )
}

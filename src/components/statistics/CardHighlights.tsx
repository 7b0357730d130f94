import { useTranslation } from "react-i18next"

import { describeRecurrence, describeTopCard } from "@/lib/statistics/labels"
import type { Statistics } from "@/lib/statistics/types"

import { CardDrawCountList } from "./CardDrawCountList"
import { HighlightPanel } from "./HighlightPanel"

type CardHighlightsProps = { statistics: Statistics }

export function CardHighlights({ statistics }: CardHighlightsProps) {
  const { t } = useTranslation()
  const [recurrence, ...otherRecurrences] = statistics.recurrences
  const [topCard] = statistics.mostDrawnCards

  if (recurrence) {
    return (
      <>
        <HighlightPanel
          card={recurrence.card}
          overline={t("statistics.highlight.recurring")}
          description={describeRecurrence(recurrence, t)}
        />
        <CardDrawCountList
          title={t("statistics.highlight.alsoRecurring")}
          cards={otherRecurrences.map(({ card }) => card)}
        />
      </>
    )
  }

  if (!topCard || topCard.drawCount === 1) return null

  return (
    <HighlightPanel
      card={topCard}
      overline={t("statistics.highlight.topCard")}
      description={describeTopCard(topCard.drawCount, statistics, t)}
    />
  )
}

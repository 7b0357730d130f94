import { differenceBy } from "es-toolkit/array/differenceBy"
import { useTranslation } from "react-i18next"

import { describeRecurrence, formatFrequency } from "@/lib/statistics/labels"
import type { Statistics } from "@/lib/statistics/types"

import { CardDrawCountList } from "./CardDrawCountList"
import { HighlightPanel } from "./HighlightPanel"

type CardHighlightsProps = { statistics: Statistics }

/** Each card appears once: in the hero, among the other recurring cards, or among the most drawn. */
export function CardHighlights({ statistics }: CardHighlightsProps) {
  const { t } = useTranslation()
  const { recurrences, mostDrawnCards, readingCount } = statistics
  const repeatedCards = mostDrawnCards.filter(card => card.drawCount > 1)
  const [recurrence, ...otherRecurrences] = recurrences
  const [topCard, ...otherCards] = repeatedCards

  if (recurrence) {
    const recurringCards = recurrences.map(({ card }) => card)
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
        <CardDrawCountList
          title={t("statistics.alsoDrawn")}
          cards={differenceBy(repeatedCards, recurringCards, card => card.identity)}
        />
      </>
    )
  }

  if (!topCard)
    return <CardDrawCountList title={t("statistics.recentlyDrawn")} cards={mostDrawnCards} />

  const isTied = topCard.drawCount === otherCards[0]?.drawCount
  const frequency = formatFrequency(topCard.drawCount, t)
  return (
    <>
      {!isTied && (
        <HighlightPanel
          card={topCard}
          overline={t("statistics.highlight.topCard")}
          description={t("statistics.highlight.inReadings", { frequency, readingCount })}
        />
      )}
      <CardDrawCountList
        title={t(isTied ? "statistics.mostDrawn" : "statistics.alsoDrawn")}
        cards={isTied ? repeatedCards : otherCards}
      />
    </>
  )
}

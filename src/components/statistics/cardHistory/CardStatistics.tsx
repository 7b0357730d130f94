import { useState } from "react"
import { useTranslation } from "react-i18next"

import { InlineIcon } from "@/components/ui/Icon"
import { Surface } from "@/components/ui/Surface"
import { Text } from "@/components/ui/Text"
import { useCoOccurringCards } from "@/lib/statistics/queries"
import type { Timeline } from "@/lib/statistics/types"
import { ChevronDown, ChevronUp, Sparkles } from "@/lib/theme/icons"

import { CardDrawCountList } from "../CardDrawCountList"
import { TimelineChart } from "../TimelineChart"

type CardStatisticsProps = { identity: string; timeline: Timeline | null }

/** Collapsed at first, so that the charts do not push the readings out of view. */
export function CardStatistics({ identity, timeline }: CardStatisticsProps) {
  const { t } = useTranslation()
  const [isExpanded, setIsExpanded] = useState(false)
  // Without a timeline, the result decides whether there is anything to expand.
  const { data: coOccurringCards = [] } = useCoOccurringCards(identity, isExpanded || !timeline)

  if (!timeline && coOccurringCards.length === 0) return null

  return (
    <>
      <Surface
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="flex-row items-center gap-3 py-3"
      >
        <InlineIcon icon={Sparkles} tone="accent" />
        <Text className="flex-1">{t("decks.card.statistics")}</Text>
        <InlineIcon icon={isExpanded ? ChevronUp : ChevronDown} tone="muted" size={18} />
      </Surface>
      {isExpanded && timeline && <TimelineChart timeline={timeline} />}
      {isExpanded && (
        <CardDrawCountList title={t("decks.card.coOccurring")} cards={coOccurringCards} />
      )}
    </>
  )
}

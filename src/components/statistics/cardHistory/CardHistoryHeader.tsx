import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { SectionHeader } from "@/components/ui/SectionHeader"
import { Surface } from "@/components/ui/Surface"
import { useFeatureAccess } from "@/lib/billing/gates"
import { getCardKeywords } from "@/lib/cards/cardKeywords"
import { findCatalogCard } from "@/lib/cards/catalog/catalogCards"
import { useLanguage } from "@/lib/i18n/i18n"
import type { ResolvedCard } from "@/lib/records/collection"
import { describeCardHistory } from "@/lib/statistics/labels"
import type { CardHistory } from "@/lib/statistics/types"

import { CardDrawCountList } from "../CardDrawCountList"
import { CardHeroPanel } from "../CardHeroPanel"
import { TimelineChart } from "../TimelineChart"
import { DrawDateTile } from "./DrawDateTile"
import { KeywordList } from "./KeywordList"

type CardHistoryHeaderProps = { card: ResolvedCard; history: CardHistory }

export function CardHistoryHeader({ card, history }: CardHistoryHeaderProps) {
  const { t } = useTranslation()
  const language = useLanguage()
  const range = useFeatureAccess().hasLongStatisticsRanges ? "allTime" : "thirtyDays"
  const { firstDate, lastDate, timeline, coOccurringCards } = history
  const catalogCard = findCatalogCard(card.cardKey)
  const keywords = catalogCard && getCardKeywords(catalogCard.key, language)

  return (
    <View className="gap-3.5 pt-1 pb-3">
      <CardHeroPanel
        name={card.name}
        cardKey={card.cardKey}
        cardSystem={card.cardSystem}
        overline={catalogCard ? t(`cards.suits.${catalogCard.suit}`) : card.deckNameText}
        description={describeCardHistory(history, range, t)}
      />
      {keywords && (
        <Surface className="gap-3">
          <KeywordList label={t("statistics.history.keywords")} keywords={keywords.upright} />
          <KeywordList label={t("reading.reversed")} keywords={keywords.reversed} />
        </Surface>
      )}
      {firstDate !== null && lastDate !== null && (
        <>
          <View className="flex-row flex-wrap gap-3.5">
            <DrawDateTile
              label={t(`statistics.history.firstDate.${range}`)}
              localDate={firstDate}
            />
            <DrawDateTile label={t("statistics.history.lastDate")} localDate={lastDate} />
          </View>
          {timeline && <TimelineChart timeline={timeline} />}
          <CardDrawCountList title={t("statistics.history.coOccurring")} cards={coOccurringCards} />
          <SectionHeader title={t("statistics.history.readings")} className="pt-1.5" />
        </>
      )}
    </View>
  )
}

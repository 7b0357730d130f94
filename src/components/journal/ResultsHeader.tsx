import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Text } from "@/components/ui/Text"
import { listRecognizedCards, type SearchTerm } from "@/lib/journal/search/terms"

import { DormantBanner } from "./DormantBanner"
import { RecognizedCardRow } from "./RecognizedCardRow"

/** More rows would push the first result under the keyboard. */
const MAX_CARD_COUNT = 2

type ResultsHeaderProps = { searchTerms: SearchTerm[]; matchCount: number }

export function ResultsHeader({ searchTerms, matchCount }: ResultsHeaderProps) {
  const { t } = useTranslation()
  const cards = listRecognizedCards(searchTerms).slice(0, MAX_CARD_COUNT)

  return (
    <View className="gap-2 pb-2">
      {cards.map(card => (
        <RecognizedCardRow key={card.identity} card={card} />
      ))}
      <DormantBanner isCompact />
      {matchCount > 0 && (
        <Text variant="caption" tone="muted" aria-live="polite" className="py-1">
          {t("common.counts.readingCount", { count: matchCount })}
        </Text>
      )}
    </View>
  )
}

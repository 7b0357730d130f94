import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { CardFan } from "@/components/cards/CardFan"
import { RecordStateTags } from "@/components/records/RecordStateTags"
import { Surface } from "@/components/ui/Surface"
import { Text } from "@/components/ui/Text"
import { describeMatch } from "@/lib/journal/search/excerpt"
import type { SearchTerm } from "@/lib/journal/search/terms"
import { getDrawSummary, getReadingSummary, getReadingTitle } from "@/lib/readings/labels"
import { useSeedReadingQuery } from "@/lib/readings/queries"
import { resolveReading, type ResolvedDrawnCard } from "@/lib/records/collection"
import { useCollection } from "@/lib/records/context"
import type { Reading } from "@/lib/records/types"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"

import { HighlightedText } from "./HighlightedText"
import { ReadingRowCaption } from "./ReadingRowCaption"

const NO_TERMS: SearchTerm[] = []

type ReadingRowProps = {
  reading: Reading
  caption: string
  searchTerms?: SearchTerm[]
  /** On a card's page: the row shows that card in front, and what was written about it. */
  cardIdentity?: string
  className?: string
}

export function ReadingRow({
  reading,
  caption,
  searchTerms = NO_TERMS,
  cardIdentity,
  className,
}: ReadingRowProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const seedReadingQuery = useSeedReadingQuery()
  const collection = useCollection()
  const content = resolveReading(collection, reading.content)
  const title = getReadingTitle(content, t)
  const match = describeMatch(content, title, searchTerms, t)
  const draws = content.cards.filter(card => card.identity === cardIdentity)
  const draw = draws.find(card => card.note) ?? draws[0]
  const excerpt = draw
    ? getDrawSummary(draw, content, t)
    : match.excerpt || getReadingSummary(content, t)

  function openReading() {
    seedReadingQuery(reading)
    navigation.navigate("ReadingDetail", { readingId: reading.id })
  }

  return (
    <Surface
      onPress={openReading}
      className={mergeClassNames("flex-row items-center gap-2.5 py-2.5 pr-3.5 pl-2.5", className)}
    >
      <CardFan cards={moveToFront(content.cards, draw ?? match.card)} cardWidth={40} />
      <View className="flex-1 gap-px">
        <ReadingRowCaption
          text={caption}
          photoCount={content.photos.length}
          isFavorite={content.isFavorite}
        />
        <Text variant="subheading" numberOfLines={3}>
          <HighlightedText text={title} patterns={match.patterns} variant="title" />
        </Text>
        {excerpt !== "" && (
          <Text variant="bodySmall" tone="muted" numberOfLines={draw || match.excerpt ? 2 : 1}>
            <HighlightedText text={excerpt} patterns={match.patterns} variant="body" />
          </Text>
        )}
        <RecordStateTags record={reading} />
      </View>
    </Surface>
  )
}

/** A fan draws the card at index 1 in front of the others. */
function moveToFront(cards: ResolvedDrawnCard[], card?: ResolvedDrawnCard): ResolvedDrawnCard[] {
  if (!card) return cards
  const otherCards = cards.filter(otherCard => otherCard !== card)
  return [...otherCards.slice(0, 1), card, ...otherCards.slice(1)]
}

import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { CardFan } from "@/components/cards/CardFan"
import { RecordStateTags } from "@/components/records/RecordStateTags"
import { Surface } from "@/components/ui/Surface"
import { Text } from "@/components/ui/Text"
import { findSearchExcerpt } from "@/lib/journal/excerpt"
import { getReadingSummary, getReadingTitle } from "@/lib/readings/labels"
import { useSeedReadingQuery } from "@/lib/readings/queries"
import { resolveReading } from "@/lib/records/collection"
import { useCollection } from "@/lib/records/context"
import type { Reading } from "@/lib/records/types"
import { capitalizeText } from "@/lib/utils/text"

import { HighlightedText } from "./HighlightedText"

type ReadingRowProps = { reading: Reading; caption: string; searchText?: string }

export function ReadingRow({ reading, caption, searchText = "" }: ReadingRowProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const seedReadingQuery = useSeedReadingQuery()
  const content = resolveReading(useCollection(), reading.content)
  const title = getReadingTitle(content, t)
  const searchExcerpt = findSearchExcerpt(content, title, searchText)
  const excerpt = searchExcerpt ?? getReadingSummary(content, t)

  function openReading() {
    seedReadingQuery(reading)
    navigation.navigate("ReadingDetail", { readingId: reading.id })
  }

  return (
    <Surface onPress={openReading} className="flex-row items-center gap-2.5 py-2.5 pr-3.5 pl-2.5">
      <CardFan cards={content.cards} cardWidth={40} />
      <View className="flex-1 gap-px">
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {capitalizeText(caption)}
        </Text>
        <Text variant="subheading" numberOfLines={3}>
          <HighlightedText text={title} searchText={searchText} />
        </Text>
        {excerpt !== "" && (
          <Text variant="bodySmall" tone="muted" numberOfLines={searchExcerpt ? 2 : 1}>
            <HighlightedText text={excerpt} searchText={searchText} />
          </Text>
        )}
        <RecordStateTags record={reading} />
      </View>
    </Surface>
  )
}

import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { CardFan } from "@/components/cards/CardFan"
import { Surface } from "@/components/ui/Surface"
import { Text } from "@/components/ui/Text"
import type { ParsedReading } from "@/lib/dataTransfer/spreadsheet/format/types"
import { getReadingTypeLabel } from "@/lib/readings/labels"
import { resolveReading } from "@/lib/records/collection"
import { useCollection } from "@/lib/records/context"
import { extractPlainText } from "@/lib/utils/richText"
import { joinLabels } from "@/lib/utils/text"

type ParsedReadingRowProps = { reading: ParsedReading; dateLabel: string }

/** Unlike a journal row, it names every card, position and reversal, for the user to check. */
export function ParsedReadingRow({ reading, dateLabel }: ParsedReadingRowProps) {
  const { t } = useTranslation()
  const { cards } = resolveReading(useCollection(), reading)
  const cardNames = cards
    .map(({ name, reversed, position }) => {
      const label = reversed ? t("importing.reversedCard", { name }) : name
      return position ? `${position}: ${label}` : label
    })
    .join(", ")
  const texts = [
    ...cards.map(card => card.note),
    extractPlainText(reading.interpretation),
    reading.notes,
  ]
  const text = joinLabels(texts).replaceAll("\n", " · ")
  const tags = reading.tags.map(tag => `#${tag}`).join(" ")

  return (
    <Surface accessible className="flex-row items-center gap-2.5 py-2.5 pr-3.5 pl-2.5">
      <CardFan cards={cards} cardWidth={40} />
      <View className="flex-1 gap-px">
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {joinLabels([dateLabel, reading.deckNameText, reading.querent, tags])}
        </Text>
        <Text variant="subheading" numberOfLines={reading.question ? 2 : undefined}>
          {reading.question || cardNames || getReadingTypeLabel(reading, t)}
        </Text>
        {reading.question !== null && cardNames !== "" && (
          <Text variant="bodySmall">{cardNames}</Text>
        )}
        {text !== "" && (
          <Text variant="bodySmall" tone="muted" numberOfLines={1}>
            {text}
          </Text>
        )}
      </View>
    </Surface>
  )
}

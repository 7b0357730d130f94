import { View } from "react-native"

import { CardFace } from "@/components/cards/CardFace"
import { Tag } from "@/components/ui/Tag"
import { Text } from "@/components/ui/Text"
import { formatKeywords } from "@/lib/editor/cardPicker/labels"
import type { CardView } from "@/lib/editor/schema"
import { useLanguage } from "@/lib/i18n/i18n"
import { resolveDrawnCard } from "@/lib/records/collection"
import { useCollection } from "@/lib/records/context"
import type { DeckReference } from "@/lib/records/deckIdentity"
import { Layers } from "@/lib/theme/icons"
import { capitalizeText } from "@/lib/utils/text"

type CardSummaryProps = { card: CardView; readingDeck: DeckReference }

export function CardSummary({ card: formCard, readingDeck }: CardSummaryProps) {
  const collection = useCollection()
  const language = useLanguage()
  const card = { ...formCard, ...resolveDrawnCard(collection, formCard, readingDeck) }
  const keywords = formatKeywords(card, language)
  const deckName = card.deckNameText

  return (
    <View className="flex-row items-center gap-4">
      <CardFace {...card} width={72} />
      <View className="flex-1 items-start gap-1.5">
        <Text variant="title">{card.name}</Text>
        {keywords !== "" && (
          <Text variant="bodySmall" tone="muted">
            {capitalizeText(keywords)}
          </Text>
        )}
        {deckName ? <Tag icon={Layers} tone="muted" label={deckName} /> : null}
      </View>
    </View>
  )
}

import Layers from "lucide-react-native/icons/layers"
import { View } from "react-native"

import { CardFace } from "@/components/cards/CardFace"
import { Tag } from "@/components/ui/Tag"
import { Text } from "@/components/ui/Text"
import { formatKeywords } from "@/lib/cardPicker/labels"
import { getDeckName, type DeckReference } from "@/lib/decks/deckName"
import { useDecks } from "@/lib/decks/queries"
import type { SlotCard } from "@/lib/editor/schema"
import { useLanguage } from "@/lib/i18n/useLanguage"
import { getCardDeck } from "@/lib/readings/cardDecks"
import { capitalizeText } from "@/lib/text/capitalize"

type CardSummaryProps = { card: SlotCard; readingDeck: DeckReference }

export function CardSummary({ card, readingDeck }: CardSummaryProps) {
  const { data: decks = [] } = useDecks()
  const keywords = formatKeywords(card, useLanguage())
  const deckName = getDeckName(getCardDeck(card, readingDeck), decks)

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

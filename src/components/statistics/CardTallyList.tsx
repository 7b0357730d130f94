import { useTranslation } from "react-i18next"
import { Pressable, ScrollView, View } from "react-native"

import { CardFace } from "@/components/cards/CardFace"
import { DetailSection } from "@/components/readings/DetailSection"
import { Text } from "@/components/ui/Text"
import { useLanguage } from "@/lib/i18n/useLanguage"
import { formatFrequency, getDisplayName } from "@/lib/statistics/labels"
import type { CardTally } from "@/lib/statistics/schema"

import { useOpenCardHistory } from "./useOpenCardHistory"

type CardTallyListProps = { title: string; cards: CardTally[] }

export function CardTallyList({ title, cards }: CardTallyListProps) {
  const { t } = useTranslation()
  const language = useLanguage()
  const openCardHistory = useOpenCardHistory()

  if (cards.length === 0) return null

  function renderCard(card: CardTally) {
    const name = getDisplayName(card, language)
    const frequency = formatFrequency(card.drawCount, t)
    return (
      <View key={card.identity}>
        <View aria-hidden className="items-center gap-1.5">
          <CardFace
            name={name}
            cardKey={card.cardKey}
            cardSystem={card.deck.cardSystem}
            width={84}
          />
          <Text variant="caption" tone="muted">
            {frequency}
          </Text>
        </View>
        <Pressable
          role="button"
          aria-label={`${name}, ${frequency}`}
          onPress={() => openCardHistory(card)}
          className="absolute inset-0 active:bg-background/35"
        />
      </View>
    )
  }

  return (
    <DetailSection title={title}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-5"
        contentContainerClassName="gap-3.5 px-5 pt-1"
      >
        {cards.map(renderCard)}
      </ScrollView>
    </DetailSection>
  )
}

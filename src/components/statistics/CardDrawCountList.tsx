import { useTranslation } from "react-i18next"
import { Pressable, ScrollView, View } from "react-native"

import { CardFace } from "@/components/cards/CardFace"
import { DetailSection } from "@/components/ui/DetailSection"
import { Text } from "@/components/ui/Text"
import { useLanguage } from "@/lib/i18n/i18n"
import { attachPhotoId, getDisplayName } from "@/lib/records/collection"
import { useCollection } from "@/lib/records/context"
import { formatFrequency } from "@/lib/statistics/labels"
import type { CardDrawCounts } from "@/lib/statistics/types"

import { useOpenCardHistory } from "./useOpenCardHistory"

type CardDrawCountListProps = { title: string; cards: CardDrawCounts[] }

export function CardDrawCountList({ title, cards }: CardDrawCountListProps) {
  const { t } = useTranslation()
  const language = useLanguage()
  const openCardHistory = useOpenCardHistory()
  const collection = useCollection()
  const hasRepeats = cards.some(card => card.drawCount > 1)

  if (cards.length === 0) return null

  function renderCard(card: CardDrawCounts) {
    const name = getDisplayName(card, language)
    const frequency = formatFrequency(card.drawCount, t)
    return (
      <View key={card.identity}>
        <View aria-hidden className="items-center gap-1.5">
          <CardFace {...attachPhotoId(collection, card)} name={name} width={84} />
          {hasRepeats && (
            <Text variant="caption" tone="muted">
              {frequency}
            </Text>
          )}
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

import { useState } from "react"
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
import { useContentWidth, SCREEN_PADDING } from "@/lib/theme/layout"

import { useOpenCardHistory } from "./useOpenCardHistory"

/** In points. */
const CARD_WIDTH = 84
const CARD_GAP = 14

type CardDrawCountListProps = { title: string; cards: CardDrawCounts[] }

export function CardDrawCountList({ title, cards }: CardDrawCountListProps) {
  const { t } = useTranslation()
  const language = useLanguage()
  const openCardHistory = useOpenCardHistory()
  const collection = useCollection()
  const contentWidth = useContentWidth()
  const [hasScrolled, setHasScrolled] = useState(false)
  const visibleCardCount = Math.ceil((contentWidth + SCREEN_PADDING) / (CARD_WIDTH + CARD_GAP))
  const hasRepeats = cards.some(card => card.drawCount > 1)

  if (cards.length === 0) return null

  function renderCard(card: CardDrawCounts, index: number) {
    const name = getDisplayName(card, language)
    const frequency = formatFrequency(card.drawCount, t)
    return (
      // An index key lets another range reuse the views.
      <View key={index} className="items-center gap-1.5">
        <CardFace {...attachPhotoId(collection, card)} name={name} width={CARD_WIDTH} />
        {hasRepeats && (
          <Text aria-hidden variant="caption" tone="muted">
            {frequency}
          </Text>
        )}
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
        contentContainerClassName="px-5 pt-1"
        contentContainerStyle={{ gap: CARD_GAP, minWidth: cards.length * (CARD_WIDTH + CARD_GAP) }}
        onScroll={() => setHasScrolled(true)}
      >
        {(hasScrolled ? cards : cards.slice(0, visibleCardCount)).map(renderCard)}
      </ScrollView>
    </DetailSection>
  )
}

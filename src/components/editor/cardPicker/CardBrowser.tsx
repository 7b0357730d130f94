import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { DecorativeCardFan } from "@/components/cards/DecorativeCardFan"
import { Chip } from "@/components/ui/Chip"
import { ChipRow } from "@/components/ui/ChipRow"
import { EmptyState } from "@/components/ui/EmptyState"
import { Text } from "@/components/ui/Text"
import type { CardChoice } from "@/lib/cards/parseCardEntry"
import { getTermName } from "@/lib/cards/vocabulary/cardNames"
import {
  listCategories,
  listCategoryCards,
  type CardCategory,
} from "@/lib/editor/cardPicker/categories"
import { dismissKeyboard } from "@/lib/utils/dismissKeyboard"

import { SuggestionList, type SuggestionListProps } from "./SuggestionList"

type CardBrowserProps = Pick<SuggestionListProps, "context" | "placedCards" | "onSelect"> & {
  recentCards: CardChoice[]
}

export function CardBrowser({ context, recentCards, ...listProps }: CardBrowserProps) {
  const { t } = useTranslation()
  const categories = listCategories(context, recentCards.length > 0)
  const [selectedCategory, setSelectedCategory] = useState(categories[0])
  const cards = listCategoryCards(selectedCategory, context, recentCards)

  function selectCategory(category: CardCategory) {
    dismissKeyboard()
    setSelectedCategory(category)
  }

  function getCategoryLabel(category: CardCategory) {
    if (category === "recent" || category === "major" || category === "lenormand") {
      return t(`cardPicker.categories.${category}`)
    }
    return getTermName(category, context.cardSystem, context.language)
  }

  const header = (
    <View className="flex-row items-end gap-3 pb-1">
      <Text variant="caption" tone="muted" className="flex-1 font-body">
        {t(categories.includes("cups") ? "cardPicker.tarotHint" : "cardPicker.commaHint")}
      </Text>
      {cards.length > 0 && (
        <Text aria-hidden variant="caption" tone="muted">
          {t("reading.reversed")}
        </Text>
      )}
    </View>
  )
  const emptyState = (
    <EmptyState
      illustration={<DecorativeCardFan cardWidth={56} />}
      title={t("cardPicker.emptyDeck.title")}
      body={t("cardPicker.emptyDeck.body")}
    />
  )

  return (
    <>
      {categories.length > 0 && (
        <ChipRow role="radiogroup">
          {categories.map(category => (
            <Chip
              key={category}
              role="radio"
              label={getCategoryLabel(category)}
              isSelected={category === selectedCategory}
              onPress={() => selectCategory(category)}
            />
          ))}
        </ChipRow>
      )}
      <SuggestionList
        key={selectedCategory}
        cards={cards}
        context={context}
        header={header}
        footer={categories.length === 0 && recentCards.length === 0 ? emptyState : null}
        {...listProps}
      />
    </>
  )
}

import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { DecorativeCardFan } from "@/components/cards/CardFan"
import { Chip } from "@/components/ui/Chip"
import { ChipRow } from "@/components/ui/ChipRow"
import { EmptyState } from "@/components/ui/EmptyState"
import { Text } from "@/components/ui/Text"
import { getTermName } from "@/lib/cards/vocabulary/cardNames"
import {
  listCategories,
  listCategoryCards,
  type CardCategory,
} from "@/lib/editor/cardPicker/categories"
import type { SuggestionContext } from "@/lib/editor/cardPicker/context"
import { Shuffle } from "@/lib/theme/icons"
import { dismissKeyboard } from "@/lib/utils/dismissKeyboard"

import { SuggestionList, type SuggestionListProps } from "./SuggestionList"

type CardBrowserProps = Pick<SuggestionListProps, "placedIdentities" | "onSelect"> & {
  context: SuggestionContext
  /** Null if there is no card to draw. */
  onDraw: (() => void) | null
}

export function CardBrowser({ context, onDraw, ...listProps }: CardBrowserProps) {
  const { t } = useTranslation()
  const categories = listCategories(context)
  const [selectedCategory, setSelectedCategory] = useState(categories[0])
  const cards = listCategoryCards(selectedCategory, context)

  function selectCategory(category: CardCategory) {
    dismissKeyboard()
    setSelectedCategory(category)
  }

  function getCategoryLabel(category: CardCategory) {
    if (category === "recent" || category === "major" || category === "lenormand") {
      return t(`cardPicker.categories.${category}`)
    }
    const { suitNames, cardSystem } = context.deck
    return suitNames?.[category] ?? getTermName(category, cardSystem, context.language)
  }

  function getHint() {
    if (categories.includes("lenormand")) return t("cardPicker.lenormandHint")
    return t(categories.includes("cups") ? "cardPicker.tarotHint" : "cardPicker.commaHint")
  }

  const header = (
    <View className="flex-row flex-wrap items-center gap-x-3 pb-1">
      <Text variant="caption" tone="muted" className="grow basis-40 font-body">
        {getHint()}
      </Text>
      {onDraw && <Chip icon={Shuffle} label={t("cardPicker.draw")} onPress={onDraw} />}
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
        header={header}
        footer={cards.length === 0 ? emptyState : null}
        {...listProps}
      />
    </>
  )
}

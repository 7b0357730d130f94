import { useNavigation } from "@react-navigation/native"
import { useFormState, useWatch, type FieldError } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { SpreadPanel } from "@/components/spreads/SpreadPanel"
import { FieldMessage } from "@/components/ui/FieldMessage"
import { formatCardLabel } from "@/lib/editor/cardPicker/labels"
import { useReadingForm, useSpreadValues } from "@/lib/editor/context"
import type { CardTarget } from "@/lib/editor/pickerState"
import {
  findCard,
  getPositionLabel,
  getPositionTitle,
  listEmptyOrders,
} from "@/lib/editor/positions"
import { useCardSelection } from "@/lib/editor/useCardSelection"
import { translateIssue } from "@/lib/i18n/translateIssue"
import { resolveDrawnCard } from "@/lib/records/collection"
import { useCollection } from "@/lib/records/context"
import { resolveDeck } from "@/lib/records/deckIdentity"
import { MAX_CARD_COUNT } from "@/lib/records/schemas/reading"
import { applyLabels } from "@/lib/spreads/readingLayout"
import { playSelectionHaptic } from "@/lib/theme/haptics"
import { dismissKeyboard } from "@/lib/utils/dismissKeyboard"
import type { EditorNavigation } from "@/navigation/routes"

import { ExtraCardButton } from "./ExtraCardButton"
import { SelectedCard } from "./SelectedCard"
import { SpreadChip } from "./SpreadChip"

/** A small spread leaves room for the interpretation on the first screen. Lengths are in points. */
const MAX_SMALL_POSITION_COUNT = 5
const MAX_HEIGHTS = { small: 250, large: 460 }
const MAX_CARD_WIDTHS = { small: 88, large: 72 }

export function SpreadField() {
  const { t } = useTranslation()
  const navigation = useNavigation<EditorNavigation>()
  const collection = useCollection()
  const { control } = useReadingForm()
  const { errors } = useFormState({ control, name: "cards" })
  const deck = useWatch({ control, name: "deck" })
  const values = useSpreadValues()
  const { selectedId, selectCard } = useCardSelection(values.cards)

  const size = values.layout.length <= MAX_SMALL_POSITION_COUNT ? "small" : "large"
  const labels = values.layout.map((_position, order) => getPositionLabel(values, order).trim())
  const cards = values.cards.map(card => ({
    ...card,
    ...resolveDrawnCard(collection, card, deck),
    position: getPositionLabel(values, card.order).trim(),
  }))
  const isBlank = cards.length === 0 && labels.length === 1 && labels[0] === ""
  const selectedCard = cards.find(card => card.id === selectedId)

  function openPicker(target: CardTarget) {
    // iOS would refocus the previous field when the sheet closes, and cover the cards.
    dismissKeyboard()
    navigation.navigate("CardPicker", target)
  }

  function openOptions(cardId: string) {
    dismissKeyboard()
    navigation.navigate("CardOptions", { cardId })
  }

  function handlePress(order: number) {
    const card = findCard(values, order)
    if (!card) return openPicker({ order })
    if (card.id === selectedId) return openOptions(card.id)
    playSelectionHaptic()
    selectCard(card.id)
  }

  function getAccessibleName(order: number) {
    const title = getPositionTitle(values, order, t)
    const card = cards.find(other => other.order === order)
    if (!card) return `${title}, ${t("editor.slots.choose")}`
    const secondDeckName =
      card.deckKey !== resolveDeck(collection, deck).deckKey && card.deckNameText
    return [title, formatCardLabel(card, t), secondDeckName].filter(Boolean).join(", ")
  }

  return (
    <>
      <FieldMessage error={translateIssue(t, errors.cards as FieldError | undefined)} />
      <SpreadPanel
        layout={applyLabels(values.layout, isBlank ? [t("editor.slots.choose")] : labels)}
        cards={cards}
        maxHeight={MAX_HEIGHTS[size]}
        maxCardWidth={MAX_CARD_WIDTHS[size]}
        editing={{
          selectedOrder: selectedCard?.order,
          nextOrder: listEmptyOrders(values)[0],
          getAccessibleName,
        }}
        onPress={handlePress}
        header={
          <View className="flex-row flex-wrap items-center justify-between px-2.5">
            <SpreadChip spread={values} />
            {selectedCard && cards.length < MAX_CARD_COUNT && (
              <ExtraCardButton values={values} selectedCard={selectedCard} onAdd={openPicker} />
            )}
          </View>
        }
      />
      {selectedCard && (
        <SelectedCard
          cards={cards}
          card={selectedCard}
          onSelect={selectCard}
          onOpenOptions={openOptions}
        />
      )}
    </>
  )
}

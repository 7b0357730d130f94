import { useNavigation } from "@react-navigation/native"
import Plus from "lucide-react-native/icons/plus"
import { useFormState, useWatch, type FieldError } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { FieldMessage } from "@/components/ui/FieldMessage"
import { useDecks } from "@/lib/decks/queries"
import { useReadingForm, useSpreadValues } from "@/lib/editor/context"
import {
  findCard,
  getNewPositionOrder,
  getPositionLabel,
  getPositionTitle,
  listOrders,
} from "@/lib/editor/positions"
import { translateIssue } from "@/lib/i18n/translateIssue"
import { MAX_CARD_COUNT } from "@/lib/records/schemas/reading"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"
import { dismissKeyboard } from "@/lib/utils/dismissKeyboard"
import type { EditorNavigation } from "@/navigation/routes"

import { SlotButton } from "./SlotButton"
import { useSlotSize } from "./useSlotSize"

export function SlotsField() {
  const { t } = useTranslation()
  const form = useReadingForm()
  const navigation = useNavigation<EditorNavigation>()
  const { data: decks = [] } = useDecks()
  const { deckId } = useWatch({ control: form.control, name: "deck" })
  const { errors } = useFormState({ control: form.control, name: ["cards", "typedLabels"] })
  const values = useSpreadValues()
  const slots = listOrders(values).map(order => ({
    order,
    title: getPositionTitle(values, order, t),
    position: getPositionLabel(values, order),
    card: findCard(values, order),
  }))
  const size = useSlotSize(slots.length)
  const canAddSlot = slots.length < MAX_CARD_COUNT && slots.every(slot => slot.card)

  function openPicker(order: number) {
    // iOS would refocus the previous field when the picker closes, and cover the cards.
    dismissKeyboard()
    const card = findCard(values, order)
    if (card) navigation.navigate("CardOptions", { cardId: card.id })
    else navigation.navigate("CardPicker", { order })
  }

  return (
    <View className="gap-2">
      <FieldMessage
        error={translateIssue(t, (errors.cards ?? errors.typedLabels) as FieldError | undefined)}
      />
      <View
        className={mergeClassNames(
          "flex-row flex-wrap gap-3 py-1",
          size.variant === "large" && "justify-center",
        )}
      >
        {slots.map((slot, index) => (
          <SlotButton
            key={slot.order}
            slot={slot}
            index={index}
            size={size}
            deck={decks.find(({ id }) => id === (slot.card?.deckId ?? deckId))}
            onPress={() => openPicker(slot.order)}
          />
        ))}
      </View>
      {canAddSlot && (
        <Button
          variant="ghost"
          size="compact"
          icon={Plus}
          label={t("editor.slots.add")}
          onPress={() => openPicker(getNewPositionOrder(values))}
          className="-my-2 self-center"
        />
      )}
    </View>
  )
}

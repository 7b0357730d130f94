import { useNavigation } from "@react-navigation/native"
import Plus from "lucide-react-native/icons/plus"
import { useController, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { FieldMessage } from "@/components/ui/FieldMessage"
import { useDecks } from "@/lib/decks/queries"
import type { ReadingForm } from "@/lib/editor/schema"
import { translateIssue } from "@/lib/i18n/translateIssue"
import { MAX_CARD_COUNT } from "@/lib/records/schemas/reading"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"
import { dismissKeyboard } from "@/lib/utils/dismissKeyboard"

import { SlotButton } from "./SlotButton"
import { useSlotSize } from "./useSlotSize"

type SlotsFieldProps = { form: ReadingForm }

export function SlotsField({ form }: SlotsFieldProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { data: decks = [] } = useDecks()
  const { deckId } = useWatch({ control: form.control, name: "deck" })
  const { field, fieldState } = useController({ control: form.control, name: "slots" })
  const slots = field.value
  const size = useSlotSize(slots.length)
  const canAddSlot = slots.length < MAX_CARD_COUNT && slots.every(slot => slot.card)

  function openPicker(slotIndex: number) {
    // iOS would refocus the previous field when the picker closes, and cover the cards.
    dismissKeyboard()
    navigation.navigate("CardPicker", { slotIndex })
  }

  return (
    <View className="gap-2">
      <FieldMessage error={translateIssue(t, fieldState.error)} />
      <View
        className={mergeClassNames(
          "flex-row flex-wrap gap-3 py-1",
          size.variant === "large" && "justify-center",
        )}
      >
        {slots.map((slot, index) => (
          <SlotButton
            key={slot.id}
            slot={slot}
            index={index}
            size={size}
            deck={decks.find(({ id }) => id === (slot.card?.deckId ?? deckId))}
            onPress={() => openPicker(index)}
          />
        ))}
      </View>
      {canAddSlot && (
        <Button
          variant="ghost"
          size="compact"
          icon={Plus}
          label={t("editor.slots.add")}
          onPress={() => openPicker(slots.length)}
          className="-my-2 self-center"
        />
      )}
    </View>
  )
}

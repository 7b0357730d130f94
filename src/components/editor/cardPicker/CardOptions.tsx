import ArrowLeft from "lucide-react-native/icons/arrow-left"
import ArrowRight from "lucide-react-native/icons/arrow-right"
import Replace from "lucide-react-native/icons/replace"
import RotateCw from "lucide-react-native/icons/rotate-cw"
import Trash from "lucide-react-native/icons/trash"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { ListRow } from "@/components/ui/ListRow"
import { ListSection } from "@/components/ui/ListSection"
import { SwitchRow } from "@/components/ui/SwitchRow"
import { TextField } from "@/components/ui/TextField"
import { isValidPosition, type CardSlot } from "@/lib/editor/schema"
import { removeCard, swapCards, updateSlot } from "@/lib/editor/slots"
import type { DeckReference } from "@/lib/records/deckIdentity"
import { MAX_LABEL_LENGTH } from "@/lib/records/schemas/reading"
import { playSelectionHaptic } from "@/lib/theme/haptics"

import { CardSummary } from "./CardSummary"
import { SheetScrollView } from "./SheetScrollView"

type CardOptionsProps = {
  slots: CardSlot[]
  slotIndex: number
  readingDeck: DeckReference
  onChange: (slots: CardSlot[]) => void
  onIndexChange: (slotIndex: number) => void
  onReplace: () => void
  onClose: () => void
}

export function CardOptions(props: CardOptionsProps) {
  const { slots, slotIndex, readingDeck, onChange, onIndexChange, onReplace, onClose } = props
  const { t } = useTranslation()
  const slot = slots[slotIndex]

  if (!slot?.card) return null
  const { card, position } = slot

  function changeSlot(changes: Partial<CardSlot>) {
    onChange(updateSlot(slots, slotIndex, changes))
  }

  function moveCard(targetIndex: number) {
    playSelectionHaptic()
    onChange(swapCards(slots, slotIndex, targetIndex))
    onIndexChange(targetIndex)
  }

  function clearSlot() {
    onChange(removeCard(slots, slotIndex))
    onClose()
  }

  return (
    <SheetScrollView
      footer={<Button label={t("common.done")} onPress={onClose} />}
      className="gap-3.5"
    >
      <CardSummary card={card} readingDeck={readingDeck} />
      <TextField
        label={t("cardPicker.position")}
        placeholder={t("cardPicker.positionPlaceholder")}
        enterKeyHint="done"
        value={position}
        onChangeText={text => changeSlot({ position: text })}
        characterLimit={MAX_LABEL_LENGTH}
        error={isValidPosition(position) ? undefined : t("validation.tooLong")}
      />
      <ListSection>
        <SwitchRow
          icon={RotateCw}
          label={t("reading.reversed")}
          isChecked={card.reversed}
          onChange={reversed => changeSlot({ card: { ...card, reversed } })}
        />
        <ListRow icon={Replace} label={t("cardPicker.replace")} onPress={onReplace} />
        {slots.length > 1 && (
          <>
            <ListRow
              icon={ArrowLeft}
              label={t("cardPicker.moveEarlier")}
              hasChevron={false}
              isDisabled={slotIndex === 0}
              onPress={() => moveCard(slotIndex - 1)}
            />
            <ListRow
              icon={ArrowRight}
              label={t("cardPicker.moveLater")}
              hasChevron={false}
              isDisabled={slotIndex === slots.length - 1}
              onPress={() => moveCard(slotIndex + 1)}
            />
          </>
        )}
        <ListRow
          icon={Trash}
          tone="danger"
          label={t("cardPicker.remove")}
          hasChevron={false}
          onPress={clearSlot}
        />
      </ListSection>
    </SheetScrollView>
  )
}

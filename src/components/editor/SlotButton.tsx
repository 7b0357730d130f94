import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { CardFace } from "@/components/cards/CardFace"
import { CardFlip } from "@/components/cards/CardFlip"
import { EmptyCardSlot } from "@/components/cards/EmptyCardSlot"
import { formatCardLabel } from "@/lib/editor/cardPicker/labels"
import type { Deck } from "@/lib/records/types"

import { SlotCaption, type CardSlot } from "./SlotCaption"
import type { SlotSize } from "./useSlotSize"

const VARIANT_CLASSES = {
  large: "items-center gap-2",
  compact: "flex-row items-center gap-2.5",
}

type SlotButtonProps = {
  slot: CardSlot
  index: number
  size: SlotSize
  /** The deck that the slot's card comes from. */
  deck: Deck | undefined
  onPress: () => void
}

export function SlotButton({ slot, index, size, deck, onPress }: SlotButtonProps) {
  const { t } = useTranslation()
  const { card, title } = slot
  const cardLabel = card ? formatCardLabel(card, t) : t("editor.slots.choose")
  const secondDeckName = card?.deckId ? (deck?.content.name ?? card.deckNameText) : null

  return (
    <View style={{ width: size.width }}>
      <View aria-hidden className={VARIANT_CLASSES[size.variant]}>
        {card ? (
          <CardFlip key={card.name}>
            <CardFace {...card} width={size.faceWidth} cardSystem={deck?.content.cardSystem} />
          </CardFlip>
        ) : (
          <EmptyCardSlot width={size.faceWidth} />
        )}
        <SlotCaption
          slot={slot}
          index={index}
          variant={size.variant}
          secondDeckName={secondDeckName}
        />
      </View>
      <Pressable
        role="button"
        aria-label={[title, cardLabel, secondDeckName].filter(Boolean).join(", ")}
        onPress={() => onPress()}
        className="absolute inset-0 active:bg-background/35"
      />
    </View>
  )
}
